import Pause from 'lucide-react-native/icons/pause';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Sheet } from '../../../components/Sheet';
import { useSheetDiscardGuard } from '../../../components/SheetContext';
import { Text } from '../../../components/Text';
import { FormField } from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAskAssistant } from '../hooks/useAskAssistant';
import { useAssistantStatus } from '../hooks/useAssistantStatus';
import { SwitchedOffNotice } from './SwitchedOffNotice';

const MAX_INSTRUCTION_LENGTH = 500;
const INSTRUCTION_RULES = {
  maxLength: { value: MAX_INSTRUCTION_LENGTH, message: `Keep it to ${MAX_INSTRUCTION_LENGTH} characters.` },
};

function AskAssistantForm({ conversationId, pauseLabel, onAsked }) {
  const isOnline = useIsOnline();
  const isPaused = pauseLabel !== null;
  const { submitRequest, errorMessage } = useAskAssistant({ conversationId, isPaused, onAsked });
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { instruction: '' },
  });
  const instruction = useWatch({ control, name: 'instruction' });
  useSheetDiscardGuard(formState.isDirty);

  return (
    <View style={styles.form}>
      {isPaused && <Badge label={pauseLabel} icon={Pause} tone="warning" style={styles.badge} />}
      <Text variant="secondary" color="textSecondary">
        {isPaused
          ? 'The assistant can’t reply while it’s paused. Resume it and ask?'
          : 'It replies to the customer now, from your approved answers and classes.'}
      </Text>
      <FormField
        control={control}
        name="instruction"
        rules={INSTRUCTION_RULES}
        label="Instruction (optional)"
        placeholder="Offer the trial"
        hint="The customer never sees this. Leave it blank to answer their last question."
        multiline
        accessory={
          <Text variant="caption" color={formState.errors.instruction ? 'error' : 'textMuted'}>
            {`${instruction.length} / ${MAX_INSTRUCTION_LENGTH}`}
          </Text>
        }
      />
      <InlineError message={errorMessage} />
      <Button
        label={isPaused ? 'Resume and ask' : 'Ask to reply'}
        icon={Sparkles}
        isLoading={formState.isSubmitting}
        disabled={!isOnline}
        onPress={handleSubmit(submitRequest)}
      />
    </View>
  );
}

export function AskAssistantSheet({ isOpen, conversation, onClose }) {
  const { status, label } = useAssistantStatus(conversation);
  return (
    <Sheet isOpen={isOpen} title="Ask assistant" onClose={onClose}>
      {status === 'off' ? (
        <SwitchedOffNotice />
      ) : (
        <AskAssistantForm
          conversationId={conversation.id}
          pauseLabel={status === 'paused' ? label : null}
          onAsked={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 14 }, badge: { alignSelf: 'flex-start' } });
