import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { InlineError } from '../../../components/InlineError';
import { PagingFooter } from '../../../components/PagingFooter';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { SCREEN_PADDING } from '../../../theme';

function SearchFooter({ list, search }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function searchAllContacts() {
    navigation.navigate(
      'Tabs',
      { screen: 'Contacts', params: { search: search.text.trim() } },
      { pop: true },
    );
  }

  return (
    <View style={styles.footer}>
      {search.matches.length > 0 ? (
        <Text variant="secondary" color="textSecondary" align="center">
          Not the one you need?
        </Text>
      ) : (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No match here"
          message="Only the loaded conversations were searched."
          style={styles.noMatch}
        />
      )}
      <View style={styles.actions}>
        {list.hasMore && (
          <Button
            label="Load more"
            variant="secondary"
            size="small"
            isLoading={list.isLoadingMore}
            disabled={!isOnline}
            onPress={list.loadMore}
            style={styles.action}
          />
        )}
        <Button
          label="Search all contacts"
          variant="secondary"
          size="small"
          disabled={!isOnline}
          onPress={searchAllContacts}
          style={styles.action}
        />
      </View>
      <InlineError message={list.hasFailed && "Couldn't load more. Try again."} />
    </View>
  );
}

export function ListFooter({ list, search }) {
  if (search.query) return <SearchFooter list={list} search={search} />;
  return (
    <PagingFooter
      hasMore={list.hasMore || !list.isLoaded}
      hasFailed={list.hasFailed}
      onRetry={list.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingVertical: 24 },
  noMatch: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexBasis: 160 },
});
