import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useRequestCodeMutation } from '../../api/authApi';
import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { EMAIL_INPUT_PROPS, EMAIL_RULES } from '../../utils/emails';
import { SIGN_IN_ERROR_MESSAGES } from './errorMessages';

export function SignInScreen({ navigation }) {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const [requestCode, { isLoading }] = useRequestCodeMutation();

  const submitEmail = handleSubmit(async (values) => {
    const email = values.email.trim().toLowerCase();
    const { error } = await requestCode(email);
    if (error) setError('email', { message: getErrorMessage(error, SIGN_IN_ERROR_MESSAGES) });
    else navigation.navigate('Code', { email });
  });

  return (
    <Screen hasConnectionBanner={false}>
      <ScreenScrollView contentStyle={styles.content}>
        <Logo />
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            Welcome to Foyer
          </Text>
          <Text color="textSecondary">Your studio’s conversations, leads and assistant, in your pocket.</Text>
        </View>
        <FormField
          control={control}
          name="email"
          rules={{ ...EMAIL_RULES, required: 'Enter your work e-mail' }}
          label="Work e-mail"
          icon={Mail}
          placeholder="you@studio.com"
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
          {...EMAIL_INPUT_PROPS}
        />
        <Button label="Send me a code" isLoading={isLoading} onPress={submitEmail} />
        <Text variant="caption" color="textMuted" align="center" style={styles.footer}>
          Use the e-mail your studio admin invited.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 64, paddingHorizontal: 24 },
  introduction: { gap: 8, marginTop: 8, marginBottom: 16 },
  footer: { marginTop: 'auto', paddingTop: 16 },
});
