import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function InlineError({ message, style }) {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.error, style]}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={15} color="error" />
      </View>
      <Text variant="secondary" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
