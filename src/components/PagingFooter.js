import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** The end of a paged list: a spinner while more is to come, or Retry in place after a failure. */
export function PagingFooter({ hasMore, hasFailed, onRetry }) {
  const isOnline = useIsOnline();
  if (!hasMore) return null;
  if (isOnline && !hasFailed) return <Spinner label="Loading more" style={styles.footer} />;
  return (
    <View style={styles.footer}>
      <Text variant="secondary" color="textMuted">
        {isOnline ? "Couldn't load more." : "More will load when you're back online."}
      </Text>
      {isOnline && <Button label="Retry" icon={RotateCw} variant="text" size="small" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
  },
});
