import { createContext, use, useEffect } from 'react';

import { DISCARD_CONFIRMATION } from './ConfirmProvider';

/** `{setDiscardConfirmation, scrollToEnd}` inside a sheet, and null outside. */
export const SheetContext = createContext(null);

/** Call in a sheet's content: while `isDirty`, closing the sheet asks the memoized `confirmation` first. */
export function useSheetDiscardGuard(isDirty, confirmation = DISCARD_CONFIRMATION) {
  const { setDiscardConfirmation } = use(SheetContext);
  useEffect(() => {
    setDiscardConfirmation(isDirty ? confirmation : null);
    return () => setDiscardConfirmation(null);
  }, [isDirty, confirmation, setDiscardConfirmation]);
}
