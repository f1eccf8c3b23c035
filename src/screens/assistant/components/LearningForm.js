import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { useSheetDiscardGuard } from '../../../components/SheetContext';
import { FormField } from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/useIsOnline';

function buildRules(blankMessage, maxLength) {
  return {
    validate: (value) => value.trim() !== '' || blankMessage,
    maxLength: { value: maxLength, message: `Keep it to ${maxLength.toLocaleString('en')} characters.` },
  };
}

const QUESTION_RULES = buildRules('Write the question as a customer would ask it.', 500);
const ANSWER_RULES = buildRules('Write what the assistant should say.', 2000);

/** A sheet's form for a question and its answer. `onSubmit` rejects with an ApiError on failure. */
export function LearningForm({ question = '', answer = '', context, footer, submitLabel, onSubmit }) {
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { question, answer } });
  useSheetDiscardGuard(formState.isDirty);

  async function submitValues(values) {
    try {
      await onSubmit({ question: values.question.trim(), answer: values.answer.trim() });
    } catch (error) {
      setError('root.server', { message: getErrorMessage(error) });
    }
  }

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="question"
        rules={QUESTION_RULES}
        label="Question"
        placeholder="Do you have showers?"
        hint="Short, general questions match best."
        multiline
        inputStyle={styles.question}
      />
      {context}
      <FormField
        control={control}
        name="answer"
        rules={ANSWER_RULES}
        label="Answer"
        placeholder="What customers should be told"
        multiline
      />
      {footer}
      <InlineError message={formState.errors.root?.server?.message} />
      <Button
        label={submitLabel}
        isLoading={formState.isSubmitting}
        disabled={!isOnline}
        onPress={handleSubmit(submitValues)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 14 }, question: { minHeight: 50 } });
