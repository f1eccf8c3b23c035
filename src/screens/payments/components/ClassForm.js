import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { useDeleteClassMutation, useSaveClassMutation } from '../../../api/paymentsApi';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { useConfirmedDelete } from '../../../hooks/useConfirmedDelete';
import { useSaveItem } from '../../../hooks/useSaveItem';
import { selectStudio } from '../../../store/directory/selectors';
import { formatAmountInput, parseAmount } from '../../../utils/money';
import { buildTextRules } from '../../../utils/textValidation';
import { AmountField } from './AmountField';

const TITLE_RULES = buildTextRules('Give the class a name.', 100);
const DUPLICATE_ERROR = { name: 'title', message: 'There is already a class with this name.' };

export function ClassForm({ item: classOffer, onSaved, onDeleted }) {
  const studio = useSelector(selectStudio);
  const saveClass = useSaveItem(useSaveClassMutation(), classOffer);
  const [deleteClass] = useDeleteClassMutation();
  const confirmDelete = useConfirmedDelete();
  const defaultValues = classOffer
    ? { title: classOffer.title, price: formatAmountInput(classOffer.priceMinor, studio) }
    : { title: '', price: '' };
  const form = useForm({ defaultValues });

  async function handleSubmit({ title, price }) {
    await saveClass({ title, priceMinor: parseAmount(price, studio).amountMinor });
    onSaved();
  }

  function handleDelete() {
    confirmDelete({
      title: `Delete “${classOffer.title}”?`,
      message: 'The assistant stops offering it. Links that were already sent keep working.',
      sendRequest: () => deleteClass(classOffer.id),
      onDeleted,
    });
  }

  return (
    <SheetForm
      form={form}
      submitLabel={classOffer ? 'Save' : 'Create class'}
      duplicateError={DUPLICATE_ERROR}
      onSubmit={handleSubmit}
      onDelete={classOffer && handleDelete}
    >
      <FormField
        control={form.control}
        name="title"
        label="Name"
        placeholder="Trial class"
        rules={TITLE_RULES}
      />
      <AmountField control={form.control} name="price" label="Price" studio={studio} />
    </SheetForm>
  );
}
