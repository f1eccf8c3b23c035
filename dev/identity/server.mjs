export function startIdentityProviders() {}
