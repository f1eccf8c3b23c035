export function NotificationBridge() {
  return null;
}
