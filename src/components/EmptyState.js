import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  actionLabel,
  onAction,
  isActionDisabled,
  style,
}) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <Button
          label={actionLabel}
          variant="secondary"
          size="small"
          disabled={isActionDisabled}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 36,
  },
  title: { marginTop: 16 },
  message: { maxWidth: 280, marginTop: 6 },
  action: { marginTop: 20, paddingHorizontal: 20 },
});
