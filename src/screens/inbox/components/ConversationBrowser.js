import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen, StackHeader } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useConversationList } from '../../../hooks/useConversationList';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { SCREEN_PADDING } from '../../../theme';
import { useLoadedSearch } from '../hooks/useLoadedSearch';
import { BulkActionBar } from './BulkActionBar';
import { ConversationList } from './ConversationList';
import { ListFooter } from './ListFooter';
import { ListPlaceholder } from './ListPlaceholder';

function SelectionHeader({ selection, rows }) {
  return (
    <StackHeader
      title={`${selection.conversations.length} selected`}
      leading={<IconButton label="Cancel selection" icon={X} size={24} onPress={selection.clearSelection} />}
      action={
        <Button
          label="Select all"
          variant="text"
          size="small"
          onPress={() => selection.addIds(rows.map(({ id }) => id))}
        />
      }
    />
  );
}

function SearchHint({ matchCount, rowCount }) {
  useVoiceOverAnnouncement(`${matchCount} found`);
  return (
    <View aria-live="polite" style={styles.hint}>
      <Text variant="caption" color="textMuted" style={styles.hintText}>
        Searching loaded conversations
      </Text>
      <Text variant="caption" color="textMuted">{`${matchCount} of ${rowCount}`}</Text>
    </View>
  );
}

/** The body of the Inbox and Archived screens: search, the live list and the bulk actions. */
export function ConversationBrowser({ listKey, selection, header, filterBar, bottomInset = 0 }) {
  const list = useConversationList(listKey);
  const search = useLoadedSearch(list.rows);
  const isSearching = search.query !== null;
  const canAutoLoad = list.hasMore && !list.hasFailed && !isSearching;

  return (
    <Screen
      header={selection.isActive ? <SelectionHeader selection={selection} rows={search.matches} /> : header}
    >
      <SearchField
        label="Search name or number"
        value={search.text}
        onChangeText={search.setText}
        style={styles.search}
      />
      {filterBar}
      {isSearching && <SearchHint matchCount={search.matches.length} rowCount={list.rows.length} />}
      {list.rows.length === 0 && !isSearching ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          <ListPlaceholder listKey={listKey} list={list} />
        </ScrollView>
      ) : (
        <ConversationList
          key={listKey}
          rows={search.matches}
          searchQuery={search.query}
          selection={selection}
          bottomInset={selection.isActive ? 0 : bottomInset}
          onEndReached={canAutoLoad ? list.loadMore : undefined}
          footer={<ListFooter list={list} search={search} />}
        />
      )}
      {selection.isActive && <BulkActionBar selection={selection} isArchive={listKey === 'archived'} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_PADDING, marginBottom: 8 },
  hint: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  hintText: { flex: 1 },
  placeholder: { flexGrow: 1 },
});
