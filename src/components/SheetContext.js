import { createContext, use, useEffect } from 'react';

/** `{setIsDirty}` inside a sheet, and null outside. */
export const SheetContext = createContext(null);

/** Call in a sheet's content: while `isDirty`, closing the sheet asks before it discards the input. */
export function useSheetDiscardGuard(isDirty) {
  const { setIsDirty } = use(SheetContext);
  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);
}
