export function createIdentityEnvironment() {
  return {};
}
