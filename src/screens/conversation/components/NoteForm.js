import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { useCreateNoteMutation } from '../../../api/notesApi';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { useServices } from '../../../services/ServicesContext';
import { buildTextRules } from '../../../utils/textValidation';

const BODY_RULES = buildTextRules('Write the note.', 2000);

export function NoteForm({ conversationId, onSaved }) {
  const { createId } = useServices();
  const [createNote] = useCreateNoteMutation();
  const form = useForm({ defaultValues: { body: '' } });
  const lastAttemptRef = useRef(null);

  async function saveNote({ body }) {
    // The same text keeps its id, so a retry after a lost response adds one note.
    if (lastAttemptRef.current?.body !== body) lastAttemptRef.current = { id: createId(), body };
    await createNote({ conversationId, ...lastAttemptRef.current }).unwrap();
    onSaved();
  }

  return (
    <SheetForm form={form} submitLabel="Add note" onSubmit={saveNote}>
      <FormField
        control={form.control}
        name="body"
        label="New note"
        hint="The customer and the assistant never see notes."
        multiline
        rules={BODY_RULES}
      />
    </SheetForm>
  );
}
