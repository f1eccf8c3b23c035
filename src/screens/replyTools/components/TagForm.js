import { useForm, useWatch } from 'react-hook-form';

import { useDeleteTagMutation, useSaveTagMutation } from '../../../api/replyToolsApi';
import { TagBadge } from '../../../components/Badge';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { useConfirmedDelete } from '../../../hooks/useConfirmedDelete';
import { useSaveItem } from '../../../hooks/useSaveItem';
import { buildTextRules } from '../../../utils/textValidation';
import { TagColorField } from './TagColorField';

const NAME_RULES = buildTextRules('Give the tag a name.', 30);
const DUPLICATE_ERROR = { name: 'name', message: 'There is already a tag with this name.' };

export function TagForm({ item: tag, onSaved, onDeleted, onBack }) {
  const saveTag = useSaveItem(useSaveTagMutation(), tag);
  const [deleteTag] = useDeleteTagMutation();
  const confirmDelete = useConfirmedDelete();
  const form = useForm({ defaultValues: { name: tag?.name ?? '', color: tag?.color ?? 'cyan' } });
  const { name, color } = useWatch({ control: form.control });

  function handleDelete() {
    confirmDelete({
      title: `Delete “${tag.name}”?`,
      message: 'It will be removed from every conversation.',
      sendRequest: () => deleteTag(tag.id),
      onDeleted,
    });
  }

  return (
    <SheetForm
      form={form}
      submitLabel={tag ? 'Save' : 'Create tag'}
      duplicateError={DUPLICATE_ERROR}
      onSubmit={(values) => saveTag(values).then(onSaved)}
      onDelete={tag && handleDelete}
      onBack={onBack}
    >
      <FormField
        control={form.control}
        name="name"
        label="Tag name"
        placeholder="Trial"
        rules={NAME_RULES}
        enterKeyHint="done"
        accessory={<TagBadge tag={{ name: name.trim() || 'Preview', color }} style={{ maxWidth: '60%' }} />}
      />
      <TagColorField control={form.control} />
    </SheetForm>
  );
}
