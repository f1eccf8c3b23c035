import { useCallback, useState } from 'react';

/** One open sheet at a time. Its `params` persist, so that it renders during its closing animation. */
export function useSheetState() {
  const [sheet, setSheet] = useState({ name: null, params: {} });
  const openSheet = useCallback((name, params) => {
    setSheet((current) => ({ name, params: { ...current.params, [name]: params } }));
  }, []);
  const closeSheet = useCallback(() => setSheet((current) => ({ ...current, name: null })), []);
  return { sheet, openSheet, closeSheet };
}
