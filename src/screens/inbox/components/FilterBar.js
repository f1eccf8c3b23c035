import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { useGetConversationCountsQuery } from '../../../api/directoryApi';
import { Chip, ChipRow } from '../../../components/Chip';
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
  const scrollRef = useRef(null);
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const selectedTag = tags.find(({ id }) => id === getListTagId(listKey));

  // It also runs on layout: a scroll command has no effect before the row is measured.
  function revealSelectedChip() {
    if (listKey === 'all' || listKey === 'mine') scrollRef.current.scrollTo({ x: 0 });
    else if (listKey !== 'unassigned') scrollRef.current.scrollToEnd();
  }
  useEffect(revealSelectedChip, [listKey]);

  function chooseTagFilter(key) {
    setIsTagSheetOpen(false);
    onChange(key);
  }

  return (
    <>
      <ChipRow ref={scrollRef} role="radiogroup" aria-label="Filter" onLayout={revealSelectedChip}>
        {FILTERS.map(({ key, label, countName }) => (
          <Chip
            key={key}
            label={label}
            count={counts?.[countName] ? formatCount(counts[countName]) : ''}
            isSelected={key === listKey}
            onPress={() => onChange(key)}
          />
        ))}
        <Chip
          label={selectedTag?.name ?? 'Tag'}
          accessibilityLabel={selectedTag ? `Tag: ${selectedTag.name}` : 'Tag'}
          trailingIcon={ChevronDown}
          isSelected={Boolean(selectedTag)}
          onPress={() => setIsTagSheetOpen(true)}
        />
      </ChipRow>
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
