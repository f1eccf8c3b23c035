import { useForm } from 'react-hook-form';

import { useCreateNoteMutation } from '../../../api/notesApi';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { useSaveItem } from '../../../hooks/useSaveItem';
import { buildTextRules } from '../../../utils/textValidation';

const BODY_RULES = buildTextRules('Write the note.', 2000);

export function NoteForm({ conversationId, onSaved }) {
  const createNote = useSaveItem(useCreateNoteMutation());
  const form = useForm({ defaultValues: { body: '' } });

  async function saveNote({ body }) {
    await createNote({ conversationId, body });
    onSaved();
  }

  return (
    <SheetForm form={form} submitLabel="Add note" onSubmit={saveNote}>
      <FormField
        control={form.control}
        name="body"
        label="New note"
        placeholder="Prefers morning classes"
        hint="The customer and the assistant never see notes."
        multiline
        rules={BODY_RULES}
      />
    </SheetForm>
  );
}
