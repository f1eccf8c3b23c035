import { CLIENT_ID, CLIENT_SECRET, getIssuer, PROVIDERS } from './providers.mjs';

function createProviderVariables(urls, { id, label }) {
  const issuer = getIssuer(urls, id);
  // social-auth accepts only HTTPS addresses from discovery, and the stand-in has no certificate.
  const endpoints = {
    ID_TOKEN_ISSUER: issuer,
    AUTHORIZATION_URL: `${issuer}/auth`,
    ACCESS_TOKEN_URL: `${issuer}/token`,
    USERINFO_URL: `${issuer}/me`,
    JWKS_URI: `${issuer}/jwks`,
    TOKEN_ENDPOINT_AUTH_METHOD: 'client_secret_basic',
  };
  const variables = {
    LABEL: label,
    ISSUER: issuer,
    CLIENT_ID,
    CLIENT_SECRET,
    OPTIONS: JSON.stringify(endpoints),
  };
  return Object.entries(variables).map(([name, value]) => [`OIDC_${id.toUpperCase()}_${name}`, value]);
}

export function createIdentityEnvironment({ urls, ports }) {
  const browserAppUrl = `http://localhost:${ports.app}`;
  const expoGoUrl = `${urls.app.replace('http', 'exp')}/--`;
  return {
    ...Object.fromEntries(PROVIDERS.flatMap((provider) => createProviderVariables(urls, provider))),
    OAUTH_REDIRECT_URIS: ['foyer://oauth', `${expoGoUrl}/oauth`, `${browserAppUrl}/oauth`].join(','),
    APP_SIGN_IN_URL: process.env.APP_SIGN_IN_URL ?? `${browserAppUrl}/sign-in`,
  };
}
