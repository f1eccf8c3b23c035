import { useState, useSyncExternalStore } from 'react';

import { ConfirmProvider } from '../components/ConfirmProvider';
import { SheetHost } from '../components/SheetHost';
import { ToastProvider } from '../components/ToastProvider';
import { getCurrentRoute, navigationRef } from './navigationRef';

const subscribeToNavigation = (listener) => navigationRef.addListener('state', listener);

/** At the bottom, a toast would cover a sheet's last rows, or a conversation's newest message and composer. */
function useToastPlacement(isSheetOpen) {
  const isConversationOpen = useSyncExternalStore(
    subscribeToNavigation,
    () => getCurrentRoute()?.name === 'Conversation',
  );
  if (isSheetOpen) return 'top';
  return isConversationOpen ? 'belowHeader' : 'bottom';
}

/** From the top: dialogs, toasts, sheets, screens. */
export function OverlayProviders({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  const toastPlacement = useToastPlacement(sheetCount > 0);
  return (
    <ConfirmProvider>
      <ToastProvider placement={toastPlacement}>
        <SheetHost sheetCount={sheetCount} setSheetCount={setSheetCount}>
          {children}
        </SheetHost>
      </ToastProvider>
    </ConfirmProvider>
  );
}
