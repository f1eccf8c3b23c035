import TagIcon from 'lucide-react-native/icons/tag';

import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { OptionRow } from '../../../components/SheetRow';
import { buildTagListKey } from '../../../store/conversations/listKeys';
import { TAG_TONES } from '../../../theme';
import { SearchableTags } from '../../replyTools/components/SearchableTags';

/** `onChoose` receives a list key. Choosing the selected tag again clears the filter. */
export function TagFilterSheet({ isOpen, tags, selectedTagId, onChoose, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Filter by tag" onClose={onClose}>
      {tags.length === 0 ? (
        <EmptyState
          icon={TagIcon}
          title="No tags yet"
          message="Add a tag from a conversation's menu, then filter by it here."
        />
      ) : (
        <SearchableTags tags={tags}>
          {({ id, name, color }) => (
            <OptionRow
              key={id}
              label={name}
              icon={TagIcon}
              tone={TAG_TONES[color]}
              isChecked={id === selectedTagId}
              onPress={() => onChoose(id === selectedTagId ? 'all' : buildTagListKey(id))}
            />
          )}
        </SearchableTags>
      )}
    </Sheet>
  );
}
