import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { useUpdateMeMutation } from '../../../api/teamApi';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useSheetDiscardGuard } from '../../../components/SheetContext';
import { FormField } from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/useIsOnline';

const NAME_RULES = {
  validate: (name) => Boolean(name.trim()) || 'Enter your name',
  maxLength: { value: 100, message: 'Use at most 100 characters' },
};

function ProfileForm({ member, onSaved }) {
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { name: member.name } });
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  useSheetDiscardGuard(formState.isDirty);

  const submitName = handleSubmit(async (values) => {
    const { error } = await updateMe(values);
    if (error) setError('name', { message: getErrorMessage(error) });
    else onSaved();
  });

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Your name"
        hint={`Your team sees it on your replies and notes. You sign in as ${member.email}.`}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <Button label="Save" disabled={!isOnline} isLoading={isLoading} onPress={submitName} />
    </View>
  );
}

export function ProfileSheet({ isOpen, member, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Profile" onClose={onClose}>
      <ProfileForm member={member} onSaved={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });
