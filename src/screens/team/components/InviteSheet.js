import Mail from 'lucide-react-native/icons/mail';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { useInviteMemberMutation } from '../../../api/teamApi';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useSheetDiscardGuard } from '../../../components/SheetContext';
import { FormField } from '../../../components/TextField';
import { useToast } from '../../../components/ToastProvider';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { EMAIL_INPUT_PROPS, EMAIL_RULES } from '../../../utils/emails';
import { TEAM_ERROR_MESSAGES } from '../errorMessages';
import { RolePicker } from './RolePicker';

function InviteForm({ onInvited }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: '', role: 'agent' },
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const [inviteMember, { isLoading }] = useInviteMemberMutation();
  useSheetDiscardGuard(Boolean(formState.dirtyFields.email));

  const submitInvitation = handleSubmit(async (values) => {
    const { data, error } = await inviteMember(values);
    if (error) return setError('email', { message: getErrorMessage(error, TEAM_ERROR_MESSAGES) });
    const message = data.emailSent
      ? `Invitation sent to ${data.email}`
      : `${data.email} can sign in now, but we couldn't e-mail them.`;
    showToast({ message });
    return onInvited();
  });

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="email"
        rules={{ ...EMAIL_RULES, required: 'Enter their e-mail' }}
        label="E-mail"
        icon={Mail}
        placeholder="name@studio.com"
        autoComplete="off"
        enterKeyHint="done"
        {...EMAIL_INPUT_PROPS}
      />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
      <Button label="Send invitation" disabled={!isOnline} isLoading={isLoading} onPress={submitInvitation} />
    </View>
  );
}

export function InviteSheet({ isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Invite a teammate" onClose={onClose}>
      <InviteForm onInvited={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });
