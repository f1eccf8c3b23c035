export function createBrowserMediaService(deviceMedia) {
  return deviceMedia;
}
