import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { Input } from '../../../components/Input';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles, DISABLED_OPACITY, MIN_TARGET_SIZE } from '../../../theme';
import { MAX_TEXT_LENGTH, useComposer } from '../hooks/useComposer';

export function Composer({ conversation, openSheet }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { text, setText, sendText, excessLength, canSend } = useComposer({
    conversationId: conversation.id,
    onWindowClosed: () => openSheet('templates'),
  });
  const toolProps = { size: 'small', disabled: !isOnline };

  return (
    <>
      <ChipRow contentStyle={styles.tools}>
        <Chip
          label="Ask assistant"
          icon={Sparkles}
          tone="assistant"
          onPress={() => openSheet('askAssistant')}
          {...toolProps}
        />
        <Chip label="Payment" icon={CreditCard} onPress={() => openSheet('paymentLink')} {...toolProps} />
      </ChipRow>
      {excessLength > 0 && (
        <InlineError
          message={`A message holds ${MAX_TEXT_LENGTH.toLocaleString('en')} characters. Remove ${excessLength} to send it.`}
          style={styles.error}
        />
      )}
      <View style={styles.line}>
        <IconButton
          label="Attach"
          icon={Plus}
          variant="muted"
          disabled={!isOnline}
          onPress={() => openSheet('attach')}
        />
        <View style={[styles.frame, !isOnline && styles.disabled]}>
          <Input
            label="Message"
            placeholder={isOnline ? 'Message' : 'You’re offline'}
            multiline
            value={text}
            onChangeText={setText}
            readOnly={!isOnline}
            aria-disabled={!isOnline}
            style={styles.input}
          />
        </View>
        <IconButton label="Send" icon={ArrowUp} variant="primary" disabled={!canSend} onPress={sendText} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tools: { paddingHorizontal: 12, paddingVertical: 2 },
  error: { paddingHorizontal: 12, paddingBottom: 8 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingHorizontal: 12 },
  frame: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  disabled: { opacity: DISABLED_OPACITY },
  input: { maxHeight: 132, paddingHorizontal: 14, paddingTop: 10, paddingBottom: 10 },
}));
