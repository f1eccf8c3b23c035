import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useListClassesQuery } from '../../../api/paymentsApi';
import { useSheetDiscardGuard } from '../../../components/SheetContext';
import { parseAmount } from '../../../utils/money';
import { collapseWhitespace } from '../../replyTools/collapseWhitespace';

function getClassTerms(classOffer) {
  if (!classOffer) return null;
  return { classId: classOffer.id, amountMinor: classOffer.priceMinor, description: classOffer.title };
}

function getCustomTerms({ amount, description }, studio) {
  const { amountMinor } = parseAmount(amount, studio);
  return amountMinor ? { amountMinor, description: collapseWhitespace(description) } : null;
}

/** `terms` is `{amountMinor, description, classId?}`, or null until there is an amount. */
export function useLinkForm(studio) {
  const classesQuery = useListClassesQuery();
  const classes = classesQuery.data;
  const [chosenMode, setMode] = useState(null);
  const [classId, setClassId] = useState(null);
  // Stored rather than derived, so that a cheaper class that arrives later does not replace the selection.
  if (classId === null && classes?.length > 0) setClassId(classes[0].id);
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { amount: '', description: '' },
  });
  const values = useWatch({ control });
  const hasCustomInput = Boolean(values.amount.trim() || values.description.trim());
  useSheetDiscardGuard(hasCustomInput);

  // A first class that arrives while the member types must not replace the typed amount.
  const mode = chosenMode ?? (hasCustomInput || classes?.length === 0 ? 'custom' : 'class');
  const isCustom = mode === 'custom';
  const terms = isCustom
    ? getCustomTerms(values, studio)
    : getClassTerms(classes?.find(({ id }) => id === classId));

  /** Calls `onValid()`, or shows the errors of the custom amount's fields. */
  function submitTerms(onValid) {
    return isCustom ? handleSubmit(onValid)() : onValid();
  }

  return { mode, setMode, classesQuery, classId, setClassId, control, terms, submitTerms };
}
