import { createContext, use, useEffect } from 'react';
import { Portal } from 'react-native-paper';

import { ModalBackground } from './ModalBackground';

const SetSheetCountContext = createContext(null);

/** Counts the calling sheet as covering the screens while `isActive`. */
export function useSheetRegistration(isActive) {
  const setSheetCount = use(SetSheetCountContext);
  useEffect(() => {
    if (!isActive) return undefined;
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [isActive, setSheetCount]);
}

/** Renders every Sheet above `children`. `sheetCount` is the state that counts the active ones. */
export function SheetHost({ sheetCount, setSheetCount, children }) {
  return (
    <SetSheetCountContext value={setSheetCount}>
      <Portal.Host>
        <ModalBackground isCovered={sheetCount > 0}>{children}</ModalBackground>
      </Portal.Host>
    </SetSheetCountContext>
  );
}
