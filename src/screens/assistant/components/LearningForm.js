import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { buildTextRules } from '../../../utils/textValidation';

const QUESTION_RULES = buildTextRules('Write the question as a customer would ask it.', 500);
const ANSWER_RULES = buildTextRules('Write what the assistant should say.', 2000);

/** A sheet's form for a question and its answer. `onSubmit` rejects with an ApiError on failure. */
export function LearningForm({ question = '', answer = '', context, footer, submitLabel, onSubmit }) {
  const form = useForm({ defaultValues: { question, answer } });
  const submitValues = (values) =>
    onSubmit({ question: values.question.trim(), answer: values.answer.trim() });

  return (
    <SheetForm form={form} submitLabel={submitLabel} onSubmit={submitValues}>
      <FormField
        control={form.control}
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
        control={form.control}
        name="answer"
        rules={ANSWER_RULES}
        label="Answer"
        placeholder="What customers should be told"
        multiline
      />
      {footer}
    </SheetForm>
  );
}

const styles = StyleSheet.create({ question: { minHeight: 50 } });
