import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { createThemedStyles, radius } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { formatQuantity } from '../../../utils/formatCount';

export function DaySeparator({ timestamp }) {
  const styles = useStyles();
  const day = useServerTime((now) => formatDay(timestamp, now));
  return (
    <View style={styles.day}>
      <Text variant="caption" color="textSecondary">
        {day}
      </Text>
    </View>
  );
}

export function UnreadDivider({ count }) {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text variant="caption" weight="semibold" color="primary">
        {formatQuantity(count, 'new message')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    alignSelf: 'center',
    marginTop: 12,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  divider: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 10 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
