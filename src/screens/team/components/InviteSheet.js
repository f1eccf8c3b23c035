import Mail from 'lucide-react-native/icons/mail';
import { useController, useForm } from 'react-hook-form';

import { useInviteMemberMutation } from '../../../api/teamApi';
import { Sheet } from '../../../components/Sheet';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { useToast } from '../../../components/ToastProvider';
import { useSaveItem } from '../../../hooks/useSaveItem';
import { EMAIL_INPUT_PROPS, EMAIL_RULES } from '../../../utils/emails';
import { TEAM_ERROR_MESSAGES } from '../errorMessages';
import { RolePicker } from './RolePicker';

const REQUIRED_EMAIL_RULES = { ...EMAIL_RULES, required: 'Enter their e-mail.' };
const EMAIL_ERROR_CODES = ['invalid', 'already_member', 'already_invited'];

function describeInvitation({ email, emailSent }) {
  return emailSent ? `Invitation sent to ${email}` : `${email} can sign in now, but we couldn't e-mail them.`;
}

function InviteForm({ onInvited }) {
  const showToast = useToast();
  const form = useForm({ defaultValues: { email: '', role: 'agent' } });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const inviteMember = useSaveItem(useInviteMemberMutation());

  async function sendInvitation(values) {
    try {
      showToast({ message: describeInvitation(await inviteMember(values)) });
      onInvited();
    } catch (error) {
      if (!EMAIL_ERROR_CODES.includes(error.code)) throw error;
      form.setError('email', { message: TEAM_ERROR_MESSAGES[error.code] });
    }
  }

  return (
    <SheetForm
      form={form}
      submitLabel="Send invitation"
      errorMessages={TEAM_ERROR_MESSAGES}
      onSubmit={sendInvitation}
    >
      <FormField
        control={form.control}
        name="email"
        rules={REQUIRED_EMAIL_RULES}
        label="E-mail"
        icon={Mail}
        placeholder="name@studio.com"
        autoComplete="off"
        enterKeyHint="done"
        {...EMAIL_INPUT_PROPS}
      />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
    </SheetForm>
  );
}

export function InviteSheet({ isOpen, onInvited, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Invite a teammate" onClose={onClose}>
      <InviteForm onInvited={onInvited} />
    </Sheet>
  );
}
