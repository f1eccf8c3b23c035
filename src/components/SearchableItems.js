import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from './SearchField';
import { Text } from './Text';

// Memoized, so that the render of a keystroke updates the field and leaves the rows to the deferred render.
const Matches = memo(function Matches({ items, subject, search, filterItems, children }) {
  const matches = search === '' ? items : filterItems(items, search);
  if (matches.length > 0) return children(matches);
  return (
    <Text color="textSecondary" align="center" style={styles.noMatch}>
      {`No ${subject} match your search.`}
    </Text>
  );
});

/**
 * Renders `children(matches)`, under a search field once there are `minItemCount` items. `subject` names the
 * items, as in "quick replies", and `filterItems(items, search)` returns the matches. Set `hasSearchMargin` when
 * the parent leaves no gap between its children.
 */
export function SearchableItems({
  items,
  subject,
  filterItems,
  minItemCount = 9,
  hasSearchMargin,
  children,
}) {
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  return (
    <>
      {(items.length >= minItemCount || search !== '') && (
        <SearchField
          label={`Search ${subject}`}
          value={search}
          onChangeText={setSearch}
          style={hasSearchMargin && styles.searchMargin}
        />
      )}
      <Matches items={items} subject={subject} search={deferredSearch} filterItems={filterItems}>
        {children}
      </Matches>
    </>
  );
}

const styles = StyleSheet.create({ searchMargin: { marginBottom: 8 }, noMatch: { paddingVertical: 24 } });
