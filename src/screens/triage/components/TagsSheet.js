import TagIcon from 'lucide-react-native/icons/tag';
import { useSelector } from 'react-redux';

import { Sheet } from '../../../components/Sheet';
import { OptionRow } from '../../../components/SheetRow';
import { selectTags } from '../../../store/directory/selectors';
import { TAG_TONES } from '../../../theme';
import { useTriageActions } from '../hooks/useTriageActions';

function getCheckedState(conversations, tagId) {
  const taggedCount = conversations.filter(({ tagIds }) => tagIds.includes(tagId)).length;
  if (taggedCount === 0) return false;
  return taggedCount === conversations.length ? true : 'mixed';
}

export function TagsSheet({ isOpen, conversations, onClose }) {
  const { setTag } = useTriageActions();
  const tags = useSelector(selectTags);
  return (
    <Sheet isOpen={isOpen} title="Tags" onClose={onClose}>
      {tags.map((tag) => {
        const isChecked = getCheckedState(conversations, tag.id);
        return (
          <OptionRow
            key={tag.id}
            role="checkbox"
            label={tag.name}
            icon={TagIcon}
            tone={TAG_TONES[tag.color]}
            isChecked={isChecked}
            onPress={() => setTag(conversations, tag.id, isChecked !== true)}
          />
        );
      })}
    </Sheet>
  );
}
