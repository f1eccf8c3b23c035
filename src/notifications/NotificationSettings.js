import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Switch } from '../components/Switch';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useServices } from '../services/ServicesContext';
import { selectIsForeground } from '../store/device/slice';
import { notificationsToggled, selectAreNotificationsEnabled } from '../store/preferences/slice';
import { createThemedStyles, radius } from '../theme';

/** Read again on each return to the foreground, as from the system settings. */
function useIsPermissionDenied() {
  const { push } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    if (isForeground) push.getPermission().then((permission) => setIsDenied(permission === 'denied'));
  }, [push, isForeground]);
  return isDenied;
}

function PermissionBanner() {
  const styles = useStyles();
  const { push } = useServices();
  return (
    <Touchable
      role="link"
      label="Notifications are blocked. Allow them in system settings"
      onPress={push.openSettings}
      style={styles.banner}
    >
      <Icon icon={BellOff} color="warning" />
      <View style={styles.texts}>
        <Text variant="secondary" weight="semibold" color="warning">
          Notifications are blocked
        </Text>
        <Text variant="secondary" color="warning">
          Allow them in system settings.
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="warning" />
    </Touchable>
  );
}

export function NotificationSettings() {
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectAreNotificationsEnabled);
  const isDenied = useIsPermissionDenied();
  const toggle = (
    <Switch
      label="Notifications"
      value={isEnabled}
      onValueChange={(value) => dispatch(notificationsToggled(value))}
    />
  );
  return (
    <View>
      <ListRow label="Notifications" icon={Bell} tone="warning" trailing={toggle} />
      {isEnabled && isDenied && <PermissionBanner />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 12,
    marginBottom: 12,
    padding: 12,
    borderRadius: radius.tile,
    backgroundColor: colors.warningContainer,
  },
  texts: { flex: 1 },
}));
