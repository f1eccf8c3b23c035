import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { useDeleteClassMutation, useSaveClassMutation } from '../../../api/paymentsApi';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useSheetDiscardGuard } from '../../../components/SheetContext';
import { formatAmountInput, parseAmount } from '../../../utils/money';

const ERROR_MESSAGES = {
  duplicate_title: 'There is already a class with this name.',
  too_many_classes: 'A studio can have 200 classes. Delete one first.',
  not_found: 'Someone has deleted this class.',
};

/** `classOffer` is null for a new class. */
export function useClassForm({ classOffer, studio, onDone }) {
  const confirm = useConfirm();
  const [saveClass, { isLoading: isSaving }] = useSaveClassMutation();
  const [deleteClass, { isLoading: isDeleting }] = useDeleteClassMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    mode: 'onTouched',
    defaultValues: {
      title: classOffer?.title ?? '',
      price: classOffer ? formatAmountInput(classOffer.priceMinor, studio) : '',
    },
  });
  useSheetDiscardGuard(formState.isDirty);

  function handleResult({ error }) {
    if (!error) return onDone();
    const fieldName = error.code === 'duplicate_title' ? 'title' : 'root';
    return setError(fieldName, { message: getErrorMessage(error, ERROR_MESSAGES) });
  }

  const submitClass = handleSubmit(async ({ title, price }) => {
    handleResult(
      await saveClass({ id: classOffer?.id, title, priceMinor: parseAmount(price, studio).amountMinor }),
    );
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete “${classOffer.title}”?`,
      message: 'The assistant stops offering it. Links that were already sent keep working.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) handleResult(await deleteClass(classOffer.id));
  }

  return {
    control,
    errorMessage: formState.errors.root?.message,
    isSaving,
    isDeleting,
    submitClass,
    confirmDeletion,
  };
}
