import TagIcon from 'lucide-react-native/icons/tag';

import { QueryContent } from '../../../components/QueryContent';
import { Sheet } from '../../../components/Sheet';
import { OptionRow } from '../../../components/SheetRow';
import { TAG_TONES } from '../../../theme';
import { EditablePicker, EditableRow } from '../../replyTools/components/EditablePicker';
import { SearchableTags } from '../../replyTools/components/SearchableTags';
import { TagForm } from '../../replyTools/components/TagForm';
import { useTags } from '../../replyTools/hooks/useTags';
import { useTriageActions } from '../hooks/useTriageActions';

const EMPTY_STATE = {
  icon: TagIcon,
  title: 'No tags yet',
  message: 'Label conversations, then filter the inbox by tag.',
};

function getCheckedState(conversations, tagId) {
  const taggedCount = conversations.filter(({ tagIds }) => tagIds.includes(tagId)).length;
  if (taggedCount === 0) return false;
  return taggedCount === conversations.length ? true : 'mixed';
}

function TagOption({ tag, conversations, onEdit }) {
  const { setTag } = useTriageActions();
  const isChecked = getCheckedState(conversations, tag.id);
  return (
    <EditableRow
      row={OptionRow}
      item={tag}
      role="checkbox"
      label={tag.name}
      icon={TagIcon}
      tone={TAG_TONES[tag.color]}
      isChecked={isChecked}
      onPress={() => setTag(conversations, tag.id, isChecked !== true)}
      onEdit={onEdit}
    />
  );
}

export function TagsSheet({ isOpen, conversations, onClose }) {
  const { setTag } = useTriageActions();
  const { query, items } = useTags();
  return (
    <Sheet isOpen={isOpen} title="Tags" onClose={onClose}>
      <EditablePicker noun="tag" form={TagForm} onCreated={(tag) => setTag(conversations, tag.id, true)}>
        {(editItem) => (
          <QueryContent query={query} items={items} subject="tags" emptyState={EMPTY_STATE}>
            {(tags) => (
              <SearchableTags tags={tags}>
                {(tag) => (
                  <TagOption key={tag.id} tag={tag} conversations={conversations} onEdit={editItem} />
                )}
              </SearchableTags>
            )}
          </QueryContent>
        )}
      </EditablePicker>
    </Sheet>
  );
}
