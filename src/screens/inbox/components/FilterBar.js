import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TagIcon from 'lucide-react-native/icons/tag';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { useGetConversationCountsQuery } from '../../../api/directoryApi';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { OptionRow } from '../../../components/SheetRow';
import { buildTagListKey, getListTagId } from '../../../store/conversations/listKeys';
import { selectTags } from '../../../store/directory/selectors';
import { TAG_TONES } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';

const FILTERS = [
  { key: 'all', label: 'All', countName: 'all' },
  { key: 'mine', label: 'Mine', countName: 'mine' },
  { key: 'unassigned', label: 'Unassigned', countName: 'unassigned' },
  { key: 'needs_attention', label: 'Needs attention', countName: 'needsAttention' },
];

function TagFilterSheet({ isOpen, tags, selectedTagId, onChoose, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Filter by tag" onClose={onClose}>
      {tags.length === 0 && (
        <EmptyState
          icon={TagIcon}
          title="No tags yet"
          message="Add a tag from a conversation's menu, then filter by it here."
        />
      )}
      {tags.map(({ id, name, color }) => (
        <OptionRow
          key={id}
          label={name}
          icon={TagIcon}
          tone={TAG_TONES[color]}
          isChecked={id === selectedTagId}
          onPress={() => onChoose(id === selectedTagId ? 'all' : buildTagListKey(id))}
        />
      ))}
    </Sheet>
  );
}

export function FilterBar({ listKey, onChange }) {
  const { data: counts } = useGetConversationCountsQuery();
  const tags = useSelector(selectTags);
  const scrollRef = useRef(null);
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const selectedTag = tags.find(({ id }) => id === getListTagId(listKey));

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
      <ChipRow ref={scrollRef} role="radiogroup" aria-label="Filter">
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
