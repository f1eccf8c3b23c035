export function createBrowserIdentityService(deviceIdentity) {
  return deviceIdentity;
}
