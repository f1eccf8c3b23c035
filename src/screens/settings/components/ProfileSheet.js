import { useForm } from 'react-hook-form';

import { useUpdateMeMutation } from '../../../api/teamApi';
import { Sheet } from '../../../components/Sheet';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { buildTextRules } from '../../../utils/textValidation';

const NAME_RULES = buildTextRules('Enter your name.', 100);

function ProfileForm({ member, onSaved }) {
  const form = useForm({ defaultValues: { name: member.name } });
  const [updateMe] = useUpdateMeMutation();

  async function saveName(values) {
    await updateMe(values).unwrap();
    onSaved();
  }

  return (
    <SheetForm form={form} submitLabel="Save" onSubmit={saveName}>
      <FormField
        control={form.control}
        name="name"
        rules={NAME_RULES}
        label="Your name"
        hint={`Your team sees it on your replies and notes. You sign in as ${member.email}.`}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
    </SheetForm>
  );
}

export function ProfileSheet({ isOpen, member, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Profile" onClose={onClose}>
      <ProfileForm member={member} onSaved={onClose} />
    </Sheet>
  );
}
