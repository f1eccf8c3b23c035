import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a card or a menu. It is a button when it has `onPress`. `leading` replaces the icon tile. */
export function ListRow({
  label,
  description,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  labelColor,
  onPress,
  style,
  ...props
}) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text color={labelColor} numberOfLines={2}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      feedback="highlight"
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
});
