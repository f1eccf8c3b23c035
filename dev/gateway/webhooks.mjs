import { setTimeout as sleep } from 'node:timers/promises';

import { Webhook } from 'standardwebhooks';

const MAX_ATTEMPT_COUNT = 8;

/** POSTs one signed event to the server at `apiUrl`, once. */
export function postWebhook({ apiUrl, secret }, type, data) {
  const id = crypto.randomUUID();
  const timestamp = new Date();
  const body = JSON.stringify({ type, data });
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(timestamp.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, timestamp, body),
  };
  return fetch(`${apiUrl}/webhooks/gateway`, { method: 'POST', headers, body });
}

/** Returns `sendWebhook(type, data)`, which retries while the server is down and resolves to the status. */
export function createWebhookSender({ ports, environment }) {
  const target = { apiUrl: `http://127.0.0.1:${ports.api}`, secret: environment.GATEWAY_WEBHOOK_SECRET };

  return async function sendWebhook(type, data) {
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
      const response = await postWebhook(target, type, data).catch(() => null);
      if (response && response.status < 500) {
        if (!response.ok) console.error(`Webhook ${type} was refused: ${await response.text()}`);
        return response.status;
      }
      await sleep(500 * attemptCount);
    }
    console.error(`Webhook ${type} was not delivered in ${MAX_ATTEMPT_COUNT} attempts.`);
    return 503;
  };
}
