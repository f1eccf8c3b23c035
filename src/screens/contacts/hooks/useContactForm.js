import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { EMAIL_RULES } from '../../../utils/emails';
import { buildChanges, MAX_CUSTOM_FIELD_COUNT } from '../contactValues';

export const INVALID_PHONE_MESSAGE =
  "That isn't a complete number. For one abroad, start with + and the country code.";

const ERROR_MESSAGES = {
  too_many_custom_fields: `A contact can have ${MAX_CUSTOM_FIELD_COUNT} custom fields at most. Remove one first.`,
};

/** The `[fieldName, message]` pairs of an API error that belongs beside a field. */
function listFieldErrors({ code, fields }) {
  const phoneMessage =
    code === 'duplicate_phone' ? 'Another contact has this number.' : INVALID_PHONE_MESSAGE;
  const messages = { phone: phoneMessage, email: EMAIL_RULES.pattern.message };
  return Object.entries(messages).filter(([name]) => fields?.[name]);
}

/**
 * `saveChanges(changes, values)` resolves to the result of a mutation. After it succeeds, the screen closes
 * and `onSaved(contact)` fires.
 */
export function useContactForm({ defaultValues, saveChanges, onSaved }) {
  // Changes are relative to what the member first saw, not to a later version by a teammate.
  const [initialValues] = useState(defaultValues);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: initialValues,
    mode: 'onTouched',
  });
  const navigation = useNavigation();
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const showError = useErrorToast();

  const submitForm = handleSubmit(async (values) => {
    const changes = buildChanges(initialValues, values);
    if (Object.keys(changes).length === 0) return leaveScreen();
    const { data: contact, error } = await saveChanges(changes, values);
    if (error) return showFailure(error);
    // The member may have left during the request, and going back would then close another screen.
    if (!navigation.isFocused()) return;
    leaveScreen();
    onSaved(contact);
  });

  function showFailure(error) {
    const fieldErrors = listFieldErrors(error);
    fieldErrors.forEach(([name, message]) => setError(name, { message }, { shouldFocus: true }));
    if (fieldErrors.length === 0) showError(error, { messages: ERROR_MESSAGES, onRetry: () => submitForm() });
  }

  return { control, initialValues, setFocus, submitForm, isSaving: formState.isSubmitting };
}
