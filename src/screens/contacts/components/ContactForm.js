import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';

import { Button } from '../../../components/Button';
import { Screen, ScreenScrollView, StackHeader } from '../../../components/Screen';
import { FormField } from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { EMAIL_INPUT_PROPS, EMAIL_RULES } from '../../../utils/emails';
import { CustomFieldsEditor } from './CustomFieldsEditor';
import { PhoneField } from './PhoneField';

const MAX_NAME_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;

/** The screen of a `form` from useContactForm. `children` follow the e-mail field. */
export function ContactForm({ title, form, editedContact, children }) {
  const isOnline = useIsOnline();
  const { control, initialValues, setFocus, submitForm, isSaving } = form;
  const saveButton = (
    <Button label="Save" variant="text" isLoading={isSaving} disabled={!isOnline} onPress={submitForm} />
  );

  // Autofill is off: it would offer the member's own details.
  return (
    <Screen header={<StackHeader title={title} action={saveButton} />}>
      <ScreenScrollView>
        <FormField
          control={control}
          name="name"
          label="Name"
          icon={UserRound}
          autoFocus={!editedContact}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('phone')}
        />
        <PhoneField control={control} initialText={initialValues.phone} editedContact={editedContact} />
        <FormField
          control={control}
          name="email"
          rules={EMAIL_RULES}
          label="E-mail"
          icon={Mail}
          placeholder="Optional"
          autoComplete="off"
          maxLength={MAX_EMAIL_LENGTH}
          {...EMAIL_INPUT_PROPS}
        />
        {children}
        <CustomFieldsEditor control={control} setFocus={setFocus} />
      </ScreenScrollView>
    </Screen>
  );
}
