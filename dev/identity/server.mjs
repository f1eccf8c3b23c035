import { generateKeyPairSync } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import express from 'express';
import Provider from 'oidc-provider';

import { MapAdapter } from './MapAdapter.mjs';
import { CLIENT_ID, CLIENT_SECRET, getIssuer, PROVIDERS } from './providers.mjs';

const LIFETIME_SECONDS = 600;
const ARTIFACT_NAMES = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

function createProvider(urls, providerId, signingKey) {
  const redirectUri = `${urls.api}/auth/providers/${providerId}/callback`;
  return new Provider(getIssuer(urls, providerId), {
    adapter: MapAdapter,
    clients: [{ client_id: CLIENT_ID, client_secret: CLIENT_SECRET, redirect_uris: [redirectUri] }],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: ['development-cookie-key'], names: { session: `${providerId}_session` } },
    features: { devInteractions: { enabled: false } },
    interactions: { url: (context, { uid }) => `/${providerId}/login/${uid}` },
    jwks: { keys: [signingKey] },
    ttl: Object.fromEntries(ARTIFACT_NAMES.map((name) => [name, LIFETIME_SECONDS])),
    // An account is whatever the login form said, so its id holds its claims.
    findAccount: (context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, ...JSON.parse(Buffer.from(accountId, 'base64url')) }),
    }),
  });
}

async function finishLogin(provider, request, response) {
  const { action, email, isVerified } = request.body;
  if (action === 'cancel') return provider.interactionFinished(request, response, { error: 'access_denied' });

  const claims = { email, email_verified: Boolean(isVerified) };
  const accountId = Buffer.from(JSON.stringify(claims)).toString('base64url');
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid profile email');
  const result = { login: { accountId }, consent: { grantId: await grant.save() } };
  return provider.interactionFinished(request, response, result);
}

/** Serves the two OpenID Connect providers on one port, under /primary and /secondary. */
export function startIdentityProviders({ urls, ports, bindAddress }) {
  const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' });
  const root = fileURLToPath(new URL('.', import.meta.url));
  const app = express().use(express.static(fileURLToPath(new URL('../styles', import.meta.url))));
  for (const { id } of PROVIDERS) {
    const provider = createProvider(urls, id, signingKey);
    app
      .route(`/${id}/login/:uid`)
      .get((request, response) => response.sendFile('login.html', { root }))
      .post(express.urlencoded(), (request, response) => finishLogin(provider, request, response));
    app.use(`/${id}`, provider.callback());
  }
  app.listen(ports.identity, bindAddress);
}
