import { fileURLToPath } from 'node:url';

import express from 'express';

import { readJsonFile } from '../stack/config.mjs';
import { createChats } from './chats.mjs';
import { addMediaRoutes } from './routes/media.mjs';
import { addMessageRoutes } from './routes/messages.mjs';
import { addNotificationRoutes } from './routes/notifications.mjs';
import { addPaymentRoutes } from './routes/payments.mjs';
import { addTemplateRoutes } from './routes/templates.mjs';
import { createWebhookSender } from './webhooks.mjs';

function requireApiKey(apiKey) {
  return (request, response, next) => {
    if (request.get('authorization') === `Bearer ${apiKey}`) return next();
    return response.status(401).json({ code: 'unauthorized', message: 'The API key is not valid' });
  };
}

/** Answers a repeated Idempotency-Key with the first definite response to it. */
function replayIdempotentRequests() {
  const storedResponses = new Map();
  return (request, response, next) => {
    const key = `${request.path}:${request.get('idempotency-key')}`;
    const stored = storedResponses.get(key);
    if (stored) return response.status(stored.status).json(stored.body);
    const sendJson = response.json.bind(response);
    response.json = (body) => {
      if (response.statusCode < 500) storedResponses.set(key, { status: response.statusCode, body });
      return sendJson(body);
    };
    return next();
  };
}

/**
 * Starts the gateway stand-in. Each route module gets three routers: `api` (what the server calls),
 * `pages` (what a customer opens) and `control` (under /control: what the pages and the tests call).
 */
export function startGateway(config) {
  const sendWebhook = createWebhookSender(config);
  const gateway = {
    config,
    sendWebhook,
    chats: createChats(sendWebhook),
    api: express.Router().use(requireApiKey(config.environment.GATEWAY_API_KEY), replayIdempotentRequests()),
    pages: express.Router(),
    control: express.Router(),
  };
  gateway.control.get('/studios', (request, response) => {
    response.json(Object.values(readJsonFile('dev/seed/studios.json')));
  });
  addMessageRoutes(gateway);
  addMediaRoutes(gateway);
  addTemplateRoutes(gateway);
  addPaymentRoutes(gateway);
  addNotificationRoutes(gateway);

  express()
    .use(express.json())
    .use(express.static(fileURLToPath(new URL('page', import.meta.url))))
    .use(express.static(fileURLToPath(new URL('../styles', import.meta.url))))
    .use('/control', gateway.control)
    .use(gateway.pages, gateway.api)
    .listen(config.ports.gateway, config.bindAddress);
  return gateway;
}
