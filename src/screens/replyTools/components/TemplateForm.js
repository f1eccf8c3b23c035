import Plus from 'lucide-react-native/icons/plus';
import { useForm } from 'react-hook-form';

import { useCreateTemplateMutation } from '../../../api/replyToolsApi';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { useToast } from '../../../components/ToastProvider';
import { useSaveItem } from '../../../hooks/useSaveItem';
import { buildTextRules } from '../../../utils/textValidation';
import { appendVariable, getTemplateTextError, parseLanguageCode } from '../templateText';
import { FieldAction } from './FieldAction';

const NAME_RULES = buildTextRules('Give the template a name.', 64);
const LANGUAGE_RULES = {
  validate: (text) => parseLanguageCode(text) !== null || 'Use a language code, such as en, es or pt_BR.',
};
const DUPLICATE_ERROR = { name: 'name', message: 'There is already a template with this name and language.' };

/** Submits a new template. With `item`, a rejected template, it starts from that one's text. */
export function TemplateForm({ item, onSaved }) {
  const createTemplate = useSaveItem(useCreateTemplateMutation());
  const showToast = useToast();
  const form = useForm({
    defaultValues: {
      name: item?.name ?? '',
      language: item?.language ?? 'en',
      bodyText: item?.bodyText ?? '',
    },
  });

  async function submitTemplate(values) {
    await createTemplate({ ...values, language: parseLanguageCode(values.language) });
    showToast({ message: 'Submitted for review' });
    onSaved();
  }

  function addVariable() {
    form.setValue('bodyText', appendVariable(form.getValues('bodyText')), { shouldDirty: true });
    form.setFocus('bodyText');
  }

  const addButton = <FieldAction label="Add variable" icon={Plus} onPress={addVariable} />;

  return (
    <SheetForm
      form={form}
      submitLabel="Submit for review"
      duplicateError={DUPLICATE_ERROR}
      onSubmit={submitTemplate}
    >
      <FormField
        control={form.control}
        name="name"
        label="Template name"
        placeholder="Class reminder"
        rules={NAME_RULES}
      />
      <FormField
        control={form.control}
        name="bodyText"
        label="Text"
        placeholder="Hi {{1}}, your class is on {{2}}. See you there!"
        hint="Staff fill in each variable when they send it."
        multiline
        rules={{ validate: getTemplateTextError }}
        accessory={addButton}
      />
      <FormField
        control={form.control}
        name="language"
        label="Language"
        hint="The text's language code, such as en, es or pt_BR."
        autoCapitalize="none"
        autoCorrect={false}
        rules={LANGUAGE_RULES}
      />
    </SheetForm>
  );
}
