import { SearchableItems } from '../../../components/SearchableItems';
import { filterTags } from '../tagSearch';

/** The rows of a sheet that picks tags. `children(tag)` renders each match. */
export function SearchableTags({ tags, children }) {
  return (
    <SearchableItems items={tags} subject="tags" filterItems={filterTags} hasSearchMargin>
      {(matches) => matches.map((tag) => children(tag))}
    </SearchableItems>
  );
}
