import { createContext, use, useEffect, useState } from 'react';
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

/** Renders every Sheet above `children`. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <Portal.Host>
        <ModalBackground isCovered={sheetCount > 0}>{children}</ModalBackground>
      </Portal.Host>
    </SetSheetCountContext>
  );
}
