import { View } from 'react-native';

import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius } from '../theme';
import { formatCount } from '../utils/formatCount';
import { Text } from './Text';

/** Renders nothing for a count of 0. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
