import MailCheck from 'lucide-react-native/icons/mail-check';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { InlineError } from '../../components/InlineError';
import { Screen, ScreenScrollView, StackHeader } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CodeInput } from './components/CodeInput';
import { useCodeEntry } from './hooks/useCodeEntry';
import { CODE_LENGTH } from './signInCode';

export function CodeScreen({ route }) {
  const { email, isCodeNew } = route.params;
  const entry = useCodeEntry({ email, isCodeNew });
  const { code, errorMessage, resendDelaySeconds } = entry;

  return (
    <Screen header={<StackHeader />} hasConnectionBanner={false}>
      <ScreenScrollView contentStyle={styles.content}>
        <IconTile icon={MailCheck} size={64} />
        <View style={styles.introduction}>
          <Text role="heading" variant="largeTitle">
            Check your e-mail
          </Text>
          <Text color="textSecondary">
            Enter the 6-digit code we sent to <Text weight="semibold">{email}</Text>
          </Text>
        </View>
        <CodeInput value={code} onChange={entry.changeCode} hasError={Boolean(errorMessage)} />
        <InlineError message={errorMessage} />
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isLoading={entry.isVerifying}
          onPress={() => entry.submitCode(code)}
        />
        {resendDelaySeconds > 0 ? (
          <Text variant="secondary" color="textMuted" align="center" style={styles.countdown}>
            You can ask for a new code in {resendDelaySeconds} s
          </Text>
        ) : (
          <Button
            label="Send a new code"
            variant="text"
            size="small"
            isLoading={entry.isResending}
            onPress={entry.resendCode}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingHorizontal: 24 },
  introduction: { gap: 8, marginBottom: 8 },
  countdown: { paddingVertical: 12 },
});
