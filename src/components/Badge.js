import { StyleSheet, View } from 'react-native';

import { radius, TAG_TONES, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small label of a status. */
export function Badge({ label, tone = 'neutral', icon, style }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].container }, style]}>
      {icon && <Icon icon={icon} size={12} color={tone} strokeWidth={2.4} />}
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function TagBadge({ tag, style }) {
  return <Badge label={tag.name} tone={TAG_TONES[tag.color]} style={style} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
