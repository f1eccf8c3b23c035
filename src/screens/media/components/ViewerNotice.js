import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** Replaces media that the viewer cannot show. */
export function ViewerNotice({ title, onRetry, onShare }) {
  const isOnline = useIsOnline();
  return (
    <View role="alert" style={styles.notice}>
      <Text variant="headline" color="onMedia" align="center">
        {isOnline ? title : "You're offline. This will load as soon as you're back online."}
      </Text>
      {isOnline && (
        <View style={styles.actions}>
          <Button label="Retry" variant="secondary" size="small" onPress={onRetry} />
          <Button label="Open in another app" variant="secondary" size="small" onPress={onShare} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: 'center', gap: 16, padding: 24 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
