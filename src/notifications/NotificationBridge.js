import { useSelector } from 'react-redux';

import { selectAreNotificationsEnabled } from '../store/preferences/slice';
import { useDeviceRegistration } from './useDeviceRegistration';
import { useLocalNotifications } from './useLocalNotifications';
import { useNotificationDisplay } from './useNotificationDisplay';
import { useNotificationTaps } from './useNotificationTaps';

/** Connects the PushService to the app while a member is signed in. It renders nothing. */
export function NotificationBridge() {
  const isEnabled = useSelector(selectAreNotificationsEnabled);
  const hasDeviceToken = useDeviceRegistration(isEnabled);
  // With a device token the server notifies, and a local notification would be a second one.
  useLocalNotifications(isEnabled && hasDeviceToken === false);
  useNotificationDisplay(isEnabled);
  useNotificationTaps();
  return null;
}
