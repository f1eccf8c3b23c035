import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectHasSessionExpired } from '../../store/session/selectors';
import { EMAIL_INPUT_PROPS, EMAIL_RULES } from '../../utils/emails';
import { ProviderButtons } from './components/ProviderButtons';
import { useEmailEntry } from './hooks/useEmailEntry';

export function SignInScreen({ route }) {
  const { control, isSending, submitEmail, enterCode } = useEmailEntry(route.params?.email);
  const isNarrow = useIsNarrow();
  const hasSessionExpired = useSelector(selectHasSessionExpired);

  return (
    <Screen hasConnectionBanner={false}>
      <ScreenScrollView contentStyle={[styles.content, isNarrow && styles.narrowContent]}>
        <Logo size={isNarrow ? 64 : 76} />
        <View style={styles.introduction}>
          <Text role="heading" variant={isNarrow ? 'largeTitle' : 'display'}>
            Welcome to Foyer
          </Text>
          <Text color="textSecondary">
            {hasSessionExpired
              ? 'You were signed out on this phone. Sign in again to continue.'
              : "Your studio's conversations, leads and assistant, in your pocket."}
          </Text>
        </View>
        <FormField
          control={control}
          name="email"
          rules={{ ...EMAIL_RULES, required: 'Enter your work e-mail.' }}
          label="Work e-mail"
          icon={Mail}
          placeholder="you@studio.com"
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
          {...EMAIL_INPUT_PROPS}
        />
        <Button label="Send me a code" isLoading={isSending} onPress={submitEmail} />
        <ProviderButtons />
        <View style={styles.footer}>
          <Button label="I already have a code" variant="text" size="small" onPress={enterCode} />
          <Text variant="caption" color="textMuted" align="center">
            Use the e-mail your studio admin invited.
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 64, paddingHorizontal: 24 },
  narrowContent: { paddingTop: 24 },
  introduction: { gap: 8, marginTop: 8, marginBottom: 16 },
  footer: { marginTop: 'auto' },
});
