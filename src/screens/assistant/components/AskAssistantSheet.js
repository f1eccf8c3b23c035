import Pause from 'lucide-react-native/icons/pause';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Sheet } from '../../../components/Sheet';
import { SheetForm } from '../../../components/SheetForm';
import { Text } from '../../../components/Text';
import { FormField } from '../../../components/TextField';
import { getLengthError } from '../../../utils/textValidation';
import { useAskAssistant } from '../hooks/useAskAssistant';
import { useAssistantStatus } from '../hooks/useAssistantStatus';
import { SwitchedOffNotice } from './SwitchedOffNotice';

const MAX_INSTRUCTION_LENGTH = 500;
const INSTRUCTION_RULES = { validate: (text) => getLengthError(text, MAX_INSTRUCTION_LENGTH) };
const ERROR_MESSAGES = {
  assistant_paused: 'Someone has just paused the assistant.',
  assistant_busy: 'The assistant is already writing a reply.',
};

function AskAssistantForm({ conversationId, pauseLabel, onAsked }) {
  const isPaused = pauseLabel !== null;
  const requestReply = useAskAssistant({ conversationId, isPaused });
  const form = useForm({ mode: 'onChange', defaultValues: { instruction: '' } });
  const instruction = useWatch({ control: form.control, name: 'instruction' }).trim();
  const characterCount = [...instruction].length;

  return (
    <SheetForm
      form={form}
      submitLabel={isPaused ? 'Resume and ask' : 'Ask to reply'}
      submitIcon={Sparkles}
      errorMessages={ERROR_MESSAGES}
      onSubmit={() => requestReply(instruction).then(onAsked)}
    >
      {isPaused && <Badge label={pauseLabel} icon={Pause} tone="warning" style={styles.badge} />}
      <Text variant="secondary" color="textSecondary">
        {isPaused
          ? "The assistant can't reply while it's paused. Resume it and ask?"
          : 'It replies to the customer now, from your approved answers and classes.'}
      </Text>
      <FormField
        control={form.control}
        name="instruction"
        rules={INSTRUCTION_RULES}
        label="Instruction (optional)"
        placeholder="Offer the trial"
        hint="The customer never sees this. Leave it blank to answer their last question."
        multiline
        accessory={
          <Text variant="caption" color={characterCount > MAX_INSTRUCTION_LENGTH ? 'error' : 'textMuted'}>
            {`${characterCount} / ${MAX_INSTRUCTION_LENGTH}`}
          </Text>
        }
      />
    </SheetForm>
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

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });
