import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';

import { ConfirmProvider } from '../components/ConfirmProvider';
import { ToastProvider } from '../components/ToastProvider';

/** From the top: dialogs, toasts, sheets, screens. */
export function OverlayProviders({ children }) {
  return (
    <ConfirmProvider>
      <ToastProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ToastProvider>
    </ConfirmProvider>
  );
}
