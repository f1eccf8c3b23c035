import { expect } from '@playwright/test';

import { createStackConfig } from '../../dev/stack/config.mjs';

export const stackConfig = createStackConfig('e2e');
export const { urls } = stackConfig;

/** Sends JSON and returns the JSON response, or null for any other. A failure status throws. */
export async function requestJson(url, { method = 'GET', body, token } = {}) {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  const response = await fetch(url, { method, headers, body: body && JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return /^[[{]/.test(text) ? JSON.parse(text) : null;
}

export function postGatewayControl(path, body) {
  return requestJson(`${urls.gateway}/control/${path}`, { method: 'POST', body });
}

export function listEmails(address) {
  return requestJson(`${urls.mailbox}/emails?${new URLSearchParams({ to: address })}`);
}

/** The newest e-mail to `address` whose subject matches `subjectPattern`. */
export async function waitForEmail(address, subjectPattern = /./) {
  const findEmail = async () =>
    (await listEmails(address)).find(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findEmail).toBeDefined();
  return findEmail();
}

export async function waitForSignInCode(address) {
  return (await waitForEmail(address, /\d{6}/)).subject.match(/\d{6}/)[0];
}
