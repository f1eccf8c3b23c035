export function createDevPushService({ devicePush }) {
  return devicePush;
}
