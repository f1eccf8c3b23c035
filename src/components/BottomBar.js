import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The frame of the tab bar, and of the bulk actions that replace it. */
export function BottomBar(props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]} {...props} />;
}

export function BottomBarItem({ title, label = title, icon, color, isHighlighted, badgeCount, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.item} {...props}>
      <View style={styles.iconFrame}>
        {isHighlighted && <View style={styles.highlight} />}
        <View>
          <Icon icon={icon} size={22} color={color} />
        </View>
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -1,
    paddingTop: 8,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.tabBar,
    borderTopRightRadius: radius.tabBar,
    backgroundColor: colors.surface,
  },
  item: { flex: 1, alignItems: 'center', gap: 2 },
  iconFrame: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  highlight: {
    position: 'absolute',
    width: 56,
    height: 32,
    borderRadius: 16,
    backgroundColor: colors.primaryContainer,
  },
  badge: { position: 'absolute', top: -3, left: 32, minWidth: 18, minHeight: 18 },
  title: { fontSize: 11 },
}));
