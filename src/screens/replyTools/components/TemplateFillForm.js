import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { InlineError } from '../../../components/InlineError';
import { MessagePreview } from '../../../components/MessagePreview';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { sendMessage } from '../../../store/drafts/thunks';
import { playActionHaptic } from '../../../utils/haptics';
import { getFirstName } from '../../../utils/names';
import { getLengthError, isBlank } from '../../../utils/textValidation';
import { useSendFailureToast } from '../../conversation/hooks/useSendFailureToast';
import { collapseWhitespace } from '../collapseWhitespace';
import { fillTemplate, getVariableContext, MAX_TEMPLATE_LENGTH } from '../templateText';
import { FieldAction } from './FieldAction';
import { TemplateText } from './TemplateText';

const VARIABLE_RULES = { validate: (value) => !isBlank(value) || 'Fill this in.' };

export function TemplateFillForm({ template, conversation, onSent, onBack }) {
  const dispatch = useDispatch();
  const reportSendResult = useSendFailureToast(conversation);
  const { bodyText, variableCount } = template;
  const form = useForm({ defaultValues: { variables: Array(variableCount).fill('') } });
  const values = useWatch({ control: form.control, name: 'variables' });
  const body = fillTemplate(bodyText, values);
  const lengthError = getLengthError(body, MAX_TEMPLATE_LENGTH);
  const isSentRef = useRef(false);
  const firstName = getFirstName(conversation.contactName);

  // The bubble shows the outcome, with Retry after a failure.
  function sendTemplate() {
    // The button still receives taps during the sheet's closing animation.
    if (lengthError || isSentRef.current) return;
    isSentRef.current = true;
    playActionHaptic();
    // The channel refuses line breaks, tabs and runs of spaces in a variable.
    const variables = values.map(collapseWhitespace);
    const content = { kind: 'template', templateId: template.id, variables, body };
    dispatch(sendMessage(conversation.id, content)).then(reportSendResult);
    onSent();
  }

  const nameButton = firstName !== '' && (
    <FieldAction
      label="Use first name"
      onPress={() => form.setValue('variables.0', firstName, { shouldDirty: true, shouldValidate: true })}
    />
  );

  return (
    <SheetForm form={form} submitLabel="Send template" onSubmit={sendTemplate} onBack={onBack}>
      {values.map((value, index) => (
        <FormField
          key={index}
          control={form.control}
          name={`variables.${index}`}
          label={`Variable ${index + 1}`}
          placeholder={getVariableContext(bodyText, index + 1)}
          rules={VARIABLE_RULES}
          accessory={index === 0 && nameButton}
          {...(index + 1 < variableCount && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => form.setFocus(`variables.${index + 1}`),
          })}
        />
      ))}
      <MessagePreview conversation={conversation}>
        <TemplateText testID="template-preview" bodyText={bodyText} values={values} />
      </MessagePreview>
      <InlineError message={lengthError} />
    </SheetForm>
  );
}
