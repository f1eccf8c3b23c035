// Tests and the browser console set these before the app starts.
const PERMISSION_KEY = 'foyer.push.permission';
const DEVICE_TOKEN_KEY = 'foyer.push.deviceToken';

/** A PushService without taps, which shows local notifications as the browser's own. */
export function createBrowserPushService(emitTap) {
  const getPermission = async () => localStorage.getItem(PERMISSION_KEY) ?? 'granted';

  return {
    getPermission,
    async register() {
      window.Notification?.requestPermission();
      const token = localStorage.getItem(DEVICE_TOKEN_KEY);
      return token && (await getPermission()) === 'granted' ? { token, platform: 'android' } : null;
    },
    async showNotification({ title, body, data }) {
      if (window.Notification?.permission === 'granted')
        new Notification(title, { body }).onclick = () => emitTap(data);
    },
    openSettings: () => localStorage.setItem(PERMISSION_KEY, 'granted'),
    unregister: async () => {},
    dismissNotifications: async () => {},
    onReceive: () => () => {},
    onOpen: () => () => {},
    acknowledgeOpen: () => {},
  };
}
