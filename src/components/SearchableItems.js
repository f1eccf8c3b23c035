import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { foldText } from '../utils/search';
import { SearchField } from './SearchField';
import { Text } from './Text';

/** Returns a `filterItems` that looks for the search in `getText(item)`, in any letter case and without accents. */
export function createTextFilter(getText) {
  return function filterItems(items, search) {
    const foldedSearch = foldText(search.trim());
    return items.filter((item) => foldText(getText(item)).includes(foldedSearch));
  };
}

/**
 * Renders `children(matches)`, under a search field once there are `minItemCount` items. `subject` names the
 * items, as in "quick replies", and `filterItems(items, search)` returns the matches.
 */
export function SearchableItems({ items, subject, filterItems, minItemCount = 9, searchStyle, children }) {
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const matches = deferredSearch === '' ? items : filterItems(items, deferredSearch);
  return (
    <>
      {(items.length >= minItemCount || search !== '') && (
        <SearchField
          label={`Search ${subject}`}
          value={search}
          onChangeText={setSearch}
          style={searchStyle}
        />
      )}
      {matches.length > 0 ? (
        children(matches)
      ) : (
        <Text color="textSecondary" align="center" style={styles.noMatch}>
          {`No ${subject} match your search.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ noMatch: { paddingVertical: 24 } });
