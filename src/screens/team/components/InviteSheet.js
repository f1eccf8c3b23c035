import Mail from 'lucide-react-native/icons/mail';
import { useController, useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { useInviteMemberMutation } from '../../../api/teamApi';
import { Sheet } from '../../../components/Sheet';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { useToast } from '../../../components/ToastProvider';
import { EMAIL_INPUT_PROPS, EMAIL_RULES } from '../../../utils/emails';
import { TEAM_ERROR_MESSAGES } from '../errorMessages';
import { RolePicker } from './RolePicker';

const REQUIRED_EMAIL_RULES = { ...EMAIL_RULES, required: 'Enter their e-mail.' };

function describeInvitation({ email, emailSent }) {
  return emailSent ? `Invitation sent to ${email}` : `${email} can sign in now, but we couldn't e-mail them.`;
}

function InviteForm({ onInvited }) {
  const showToast = useToast();
  const form = useForm({ defaultValues: { email: '', role: 'agent' } });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const [inviteMember] = useInviteMemberMutation();

  async function sendInvitation(values) {
    const { data, error } = await inviteMember(values);
    if (error) {
      form.setError('email', { message: getErrorMessage(error, TEAM_ERROR_MESSAGES) });
      return;
    }
    showToast({ message: describeInvitation(data) });
    onInvited();
  }

  return (
    <SheetForm form={form} submitLabel="Send invitation" onSubmit={sendInvitation}>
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

export function InviteSheet({ isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Invite a teammate" onClose={onClose}>
      <InviteForm onInvited={onClose} />
    </Sheet>
  );
}
