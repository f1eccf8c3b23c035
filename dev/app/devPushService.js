import { DevSettings } from 'react-native';

import { createBrowserPushService } from './browserPushService';

/**
 * Adds simulated taps to the phone's PushService, or to a fake one in a browser.
 * `foyerPush.emitTap({studioId, conversationId})` taps, and `foyerPush.notifications` lists the local ones.
 * A `foyerInitialTap` that is set before the app loads is the tap that started it.
 */
export function createDevPushService({ devicePush, isBrowser }) {
  const listeners = new Set();
  const notifications = [];
  let pendingTap = globalThis.foyerInitialTap ?? null;

  function emitTap(data) {
    pendingTap = data;
    listeners.forEach((listener) => listener(data));
  }

  const push = isBrowser ? createBrowserPushService(emitTap) : devicePush;
  globalThis.foyerPush = { emitTap, notifications };
  if (!isBrowser) {
    DevSettings.addMenuItem(
      'Tap the last notification',
      () => notifications.length && emitTap(notifications.at(-1).data),
    );
  }

  return {
    ...push,
    showNotification(notification) {
      notifications.push(notification);
      return push.showNotification(notification);
    },
    onOpen(listener) {
      listeners.add(listener);
      if (pendingTap) listener(pendingTap);
      const unsubscribe = push.onOpen(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    acknowledgeOpen() {
      pendingTap = null;
      push.acknowledgeOpen();
    },
  };
}
