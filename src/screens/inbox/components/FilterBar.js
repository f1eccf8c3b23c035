import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useGetConversationCountsQuery } from '../../../api/directoryApi';
import { FilterChips } from '../../../components/FilterChips';
import { getListTagId } from '../../../store/conversations/listKeys';
import { selectTags } from '../../../store/directory/selectors';
import { formatCount } from '../../../utils/formatCount';
import { TagFilterSheet } from './TagFilterSheet';

const FILTERS = [
  { key: 'all', label: 'All', countName: 'all' },
  { key: 'mine', label: 'Mine', countName: 'mine' },
  { key: 'unassigned', label: 'Unassigned', countName: 'unassigned' },
  { key: 'needs_attention', label: 'Needs attention', countName: 'needsAttention' },
];

export function FilterBar({ listKey, onChange }) {
  const { data: counts } = useGetConversationCountsQuery();
  const tags = useSelector(selectTags);
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const selectedTag = tags.find(({ id }) => id === getListTagId(listKey));

  function chooseTagFilter(key) {
    setIsTagSheetOpen(false);
    onChange(key);
  }

  const options = FILTERS.map(({ key, label, countName }) => ({
    key,
    label,
    count: counts?.[countName] ? formatCount(counts[countName]) : '',
    isSelected: key === listKey,
    onPress: () => onChange(key),
  }));
  const tagOption = {
    key: 'tag',
    label: selectedTag?.name ?? 'Tag',
    accessibilityLabel: selectedTag ? `Tag: ${selectedTag.name}` : 'Tag',
    trailingIcon: ChevronDown,
    isSelected: Boolean(selectedTag),
    onPress: () => setIsTagSheetOpen(true),
  };

  return (
    <>
      <FilterChips label="Filter" options={[...options, tagOption]} />
      <TagFilterSheet
        isOpen={isTagSheetOpen}
        tags={tags}
        selectedTagId={selectedTag?.id}
        onChoose={chooseTagFilter}
        onClose={() => setIsTagSheetOpen(false)}
      />
    </>
  );
}
