import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import express from 'express';

const CHECKOUT_DIRECTORY = fileURLToPath(new URL('../checkout', import.meta.url));

const ACTIONS = new Map([
  ['pay', { eventType: 'payment.paid', fromStatus: 'open', toStatus: 'paid' }],
  ['decline', { eventType: 'payment.failed', fromStatus: 'open', toStatus: 'open' }],
  ['refund', { eventType: 'payment.refunded', fromStatus: 'paid', toStatus: 'refunded' }],
]);

/** One JSON file per link, so that links outlive a restart and the seed data can add its own. */
function createLinkStore(directory) {
  const getPath = (providerLinkId) => path.join(directory, `${encodeURIComponent(providerLinkId)}.json`);

  function saveLink(link) {
    mkdirSync(directory, { recursive: true });
    writeFileSync(getPath(link.providerLinkId), JSON.stringify(link));
  }

  function findLink(providerLinkId) {
    if (!existsSync(getPath(providerLinkId))) return null;
    const link = JSON.parse(readFileSync(getPath(providerLinkId), 'utf8'));
    const isExpired = link.status === 'open' && Date.parse(link.expiresAt) <= Date.now();
    return isExpired ? { ...link, status: 'expired' } : link;
  }

  return { saveLink, findLink };
}

export function addPaymentRoutes({ api, pages, control, config, sendWebhook }) {
  const { saveLink, findLink } = createLinkStore(path.join(config.stateDirectory, 'payment-links'));

  api.post('/payment-links', ({ body }, response) => {
    const providerLinkId = crypto.randomUUID().slice(-12);
    saveLink({ ...body, providerLinkId, status: 'open' });
    response.json({ providerLinkId, url: `${config.urls.gateway}/pay/${providerLinkId}` });
  });

  pages.use('/checkout', express.static(CHECKOUT_DIRECTORY));

  pages.get('/pay/:providerLinkId', (request, response) => {
    response.sendFile('index.html', { root: CHECKOUT_DIRECTORY });
  });

  control.get('/payment-links/:providerLinkId', ({ params }, response) => {
    response.json(findLink(params.providerLinkId) ?? { status: 'unknown' });
  });

  control.post('/payment-links/:providerLinkId/:action', async ({ params }, response) => {
    const link = findLink(params.providerLinkId);
    const action = ACTIONS.get(params.action);
    if (!link || !action) return response.sendStatus(404);
    if (link.status !== action.fromStatus) return response.sendStatus(409);

    saveLink({ ...link, status: action.toStatus });
    const { studioId, id: paymentId, providerLinkId } = link;
    const event = { studioId, paymentId, providerLinkId, occurredAt: new Date().toISOString() };
    return response.sendStatus(await sendWebhook(action.eventType, event));
  });
}
