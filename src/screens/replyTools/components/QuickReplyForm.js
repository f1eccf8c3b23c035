import { useForm } from 'react-hook-form';

import { useDeleteQuickReplyMutation, useSaveQuickReplyMutation } from '../../../api/replyToolsApi';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { useConfirmedDelete } from '../../../hooks/useConfirmedDelete';
import { useSaveItem } from '../../../hooks/useSaveItem';
import { buildTextRules, MAX_TEXT_LENGTH } from '../../../utils/textValidation';

const { validate: validateShortcut } = buildTextRules('Choose a short word to find it by.', 30);
const SHORTCUT_RULES = { validate: (text) => validateShortcut(text.replace(/^[\s/]+/, '')) };
const BODY_RULES = buildTextRules('Write the reply.', MAX_TEXT_LENGTH);
const DUPLICATE_ERROR = { name: 'shortcut', message: 'Another quick reply has this shortcut.' };

export function QuickReplyForm({ item: quickReply, onSaved, onDeleted, onBack }) {
  const saveQuickReply = useSaveItem(useSaveQuickReplyMutation(), quickReply);
  const [deleteQuickReply] = useDeleteQuickReplyMutation();
  const confirmDelete = useConfirmedDelete();
  const form = useForm({
    defaultValues: { shortcut: quickReply?.shortcut ?? '', body: quickReply?.body ?? '' },
  });

  function handleDelete() {
    confirmDelete({
      title: `Delete /${quickReply.shortcut}?`,
      message: 'It will be removed for everyone on your team.',
      sendRequest: () => deleteQuickReply(quickReply.id),
      onDeleted,
    });
  }

  return (
    <SheetForm
      form={form}
      submitLabel={quickReply ? 'Save' : 'Create quick reply'}
      duplicateError={DUPLICATE_ERROR}
      onSubmit={(values) => saveQuickReply(values).then(onSaved)}
      onDelete={quickReply && handleDelete}
      onBack={onBack}
    >
      <FormField
        control={form.control}
        name="shortcut"
        label="Shortcut"
        prefix="/"
        placeholder="parking"
        rules={SHORTCUT_RULES}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormField control={form.control} name="body" label="Reply" multiline rules={BODY_RULES} />
    </SheetForm>
  );
}
