import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useIsOnline } from '../hooks/useIsOnline';
import { selectConnectionStatus } from '../store/sync/selectors';
import { createThemedStyles, radius, SCREEN_PADDING } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

// Most reconnects finish sooner than this, and a banner that flashes is worse than none.
const RECONNECTING_DELAY_MS = 2000;

export function ConnectionBanner({ style }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isDisconnected = useSelector(selectConnectionStatus) === 'reconnecting';
  const isReconnecting = useDelayedFlag(isOnline && isDisconnected, RECONNECTING_DELAY_MS);
  if (isOnline && !isReconnecting) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, style]}>
      <Icon icon={isOnline ? RefreshCw : WifiOff} size={15} color="warning" />
      <Text variant="secondary" weight="medium" color="warning" style={styles.text}>
        {isOnline ? 'Reconnecting…' : "Offline. Showing what's saved."}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.tile,
    backgroundColor: colors.warningContainer,
  },
  text: { flexShrink: 1 },
}));
