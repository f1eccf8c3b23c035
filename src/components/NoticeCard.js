import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** The content of an EmptyState in a low card. */
export function NoticeCard({ icon, tone, title, message, actionLabel, onAction, style }) {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.line}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {onAction && <Button label={actionLabel} variant="secondary" size="small" onPress={onAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
