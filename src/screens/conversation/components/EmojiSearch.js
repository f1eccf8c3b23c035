import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { MIN_TARGET_SIZE } from '../../../theme';
import { searchEmojis } from '../emojis';
import { useRecentEmojis } from '../hooks/useRecentEmojis';
import { EmojiButton } from './EmojiButton';

/** One row of results, so that it fits between the message box and the keyboard of a small phone. */
export function EmojiSearch({ onChoose, onBack }) {
  const [query, setQuery] = useState('');
  const recentEmojis = useRecentEmojis();
  const matches = useMemo(() => searchEmojis(query), [query]);
  const results = query.trim() === '' && recentEmojis.length > 0 ? recentEmojis : matches;

  return (
    <>
      <FlatList
        key={query}
        horizontal
        data={results}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <EmojiButton item={item} onChoose={onChoose} />}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.results}
        ListEmptyComponent={
          <Text variant="secondary" color="textMuted" style={styles.empty}>
            No emoji found
          </Text>
        }
      />
      <View style={styles.line}>
        <IconButton label="All emoji" icon={ChevronLeft} onPress={onBack} />
        <SearchField
          label="Search emoji"
          value={query}
          onChangeText={setQuery}
          autoFocus
          style={styles.field}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  results: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', paddingHorizontal: 12 },
  empty: { paddingLeft: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  field: { flex: 1 },
});
