import { ScrollView, View } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, radius, SCREEN_PADDING, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A pill inside a 44-point target. With `isSelected` (true or false) it is one choice among several;
 * otherwise it is an action, filled with `tone` if given. `count` is text that follows the label.
 */
export function Chip({
  label,
  count,
  icon,
  trailingIcon,
  tone,
  isSelected,
  size = 'large',
  accessibilityLabel,
  style,
  ...props
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const color = isSelected ? 'onPrimary' : (tone ?? 'textSecondary');
  const toneStyle = tone && { backgroundColor: tones[tone].container, borderColor: tones[tone].container };
  return (
    <Touchable
      label={accessibilityLabel ?? (count ? `${label}, ${count}` : label)}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, styles[size], toneStyle, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text
          variant="secondary"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles[`${size}Label`]}
        >
          {label}
        </Text>
        {Boolean(count) && (
          <Text variant="caption" color={color}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips. */
export function ChipRow({ contentStyle, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, contentStyle]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  large: { minHeight: 36, minWidth: MIN_TARGET_SIZE, paddingHorizontal: 14 },
  small: { minHeight: 32, paddingHorizontal: 10 },
  largeLabel: { flexShrink: 1 },
  smallLabel: { flexShrink: 1, fontSize: 13 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_PADDING },
}));
