import { useSyncExternalStore } from 'react';

import { ConfirmProvider } from '../components/ConfirmProvider';
import { SheetHost } from '../components/SheetHost';
import { ToastProvider } from '../components/ToastProvider';
import { getCurrentRoute, navigationRef } from './navigationRef';

const subscribeToNavigation = (listener) => navigationRef.addListener('state', listener);

/** From the top: dialogs, toasts, sheets, screens. */
export function OverlayProviders({ children }) {
  // At the bottom of a conversation, a toast would cover the newest message and the composer's tools.
  const isToastAtTop = useSyncExternalStore(
    subscribeToNavigation,
    () => getCurrentRoute()?.name === 'Conversation',
  );
  return (
    <ConfirmProvider>
      <ToastProvider isAtTop={isToastAtTop}>
        <SheetHost>{children}</SheetHost>
      </ToastProvider>
    </ConfirmProvider>
  );
}
