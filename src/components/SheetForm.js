import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { DISCARD_CONFIRMATION, useConfirm } from './ConfirmProvider';
import { InlineError } from './InlineError';
import { useSheetDiscardGuard } from './SheetContext';

// The sheet covers the screen's offline banner.
const OFFLINE_MESSAGE = 'No connection. Reconnect to finish this.';

/**
 * The fields of a react-hook-form `form` in a sheet, with its buttons. When `onSubmit(values)` rejects with an
 * ApiError, the input stays. `duplicateError` is the `{name, message}` of the field that must be unique,
 * and `errorMessages` replaces the default message of an error code. `hasUnsavedContent` guards content
 * outside the fields as if they were dirty, and `discardConfirmation` replaces the question.
 */
export function SheetForm({
  form,
  submitLabel,
  submitIcon,
  duplicateError,
  errorMessages,
  hasUnsavedContent = false,
  discardConfirmation = DISCARD_CONFIRMATION,
  onSubmit,
  onBack,
  onDelete,
  children,
}) {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const isGuarded = isDirty || hasUnsavedContent;
  useSheetDiscardGuard(isGuarded, discardConfirmation);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (error.code === 'duplicate' && duplicateError)
        form.setError(duplicateError.name, { message: duplicateError.message });
      else form.setError('root', { message: getErrorMessage(error, errorMessages) });
    }
  }

  async function goBack() {
    if (!isGuarded || (await confirm(discardConfirmation))) onBack();
  }

  return (
    <View style={styles.form}>
      {children}
      <InlineError message={isOnline ? errors.root?.message : OFFLINE_MESSAGE} />
      <View style={styles.actions}>
        {onBack && <Button label="Back" variant="secondary" onPress={goBack} style={styles.action} />}
        {onDelete && (
          <Button
            label="Delete"
            variant="danger"
            disabled={!isOnline}
            onPress={onDelete}
            style={styles.action}
          />
        )}
        <Button
          label={submitLabel}
          icon={submitIcon}
          isLoading={isSubmitting}
          disabled={!isOnline}
          onPress={form.handleSubmit(submitValues)}
          style={styles.submit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
  submit: { flexGrow: 4 },
});
