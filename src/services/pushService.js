import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'messages';

/**
 * @typedef {{studioId: string, conversationId: string, messageId: string}} NotificationData
 * @typedef {ReturnType<typeof createPushService>} PushService
 */

function getData(notification) {
  return notification.request.content.data ?? {};
}

/** Push through expo-notifications, with the phone's own APNs or FCM token and no vendor in between. */
export function createPushService() {
  return {
    /** 'granted' or 'denied'. */
    async getPermission() {
      return (await Notifications.getPermissionsAsync()).status === 'granted' ? 'granted' : 'denied';
    },

    /** Resolves to `{token, platform}`, or to null without permission or without push support. */
    async register({ shouldAsk }) {
      // Android shows no permission prompt until a channel exists. On iOS this does nothing.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Customer messages',
        importance: Notifications.AndroidImportance.HIGH,
      });
      // Android 13 reports "denied" before the first prompt, so only canAskAgain tells the two apart.
      let permission = await Notifications.getPermissionsAsync();
      if (shouldAsk && !permission.granted && permission.canAskAgain) {
        permission = await Notifications.requestPermissionsAsync();
      }
      if (permission.status !== 'granted') return null;
      // It rejects in Expo Go on Android, and in a build without push credentials.
      const deviceToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
      return deviceToken && { token: deviceToken.data, platform: Platform.OS };
    },

    /** Invalidates the device token, which stops pushes even when the server cannot be told. */
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      // It rejects where register found no push support.
      await Notifications.unregisterForNotificationsAsync().catch(() => {});
    },

    /** `shouldShow(data)` decides on each notification that arrives in the foreground. Returns an unsubscribe. */
    onReceive(shouldShow) {
      Notifications.setNotificationHandler({
        async handleNotification(notification) {
          const isShown = shouldShow(getData(notification));
          return {
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          };
        },
      });
      return () => Notifications.setNotificationHandler(null);
    },

    /**
     * Calls `listener(data)` for each tap. A tap is repeated to every new listener until `acknowledgeOpen`,
     * so it outlasts a cold start, a sign-in and a studio switch. Returns an unsubscribe.
     */
    onOpen(listener) {
      const reportTap = (response) => listener(getData(response.notification));
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const pendingResponse = Notifications.getLastNotificationResponse();
      if (pendingResponse) reportTap(pendingResponse);
      return () => subscription.remove();
    },

    acknowledgeOpen: Notifications.clearLastNotificationResponse,

    /** Shows a local notification now. */
    showNotification({ title, body, data }) {
      return Notifications.scheduleNotificationAsync({
        identifier: data.messageId,
        content: { title, body, data, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async dismissNotifications(conversationId) {
      const presented = await Notifications.getPresentedNotificationsAsync();
      const matching = presented.filter(
        (notification) => getData(notification).conversationId === conversationId,
      );
      await Promise.all(
        matching.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
      );
    },

    openSettings: () => Linking.openSettings(),
  };
}
