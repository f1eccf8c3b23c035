const DELIVERY_DELAY_MS = 600;
const CHANNEL_BUSY = { code: 'channel_busy', message: 'The channel is busy' };
const UNDELIVERABLE = { errorCode: 'undeliverable', errorText: 'This number cannot receive messages' };

export function addMessageRoutes({ api, control, chats, sendWebhook }) {
  api.post('/messages', ({ body }, response) => {
    const chat = chats.getChat(body.studioId, body.recipientPhone);
    if (chat.failureMode === 'reject') return response.status(422).json(CHANNEL_BUSY);
    if (chat.failureMode === 'unavailable') return response.status(503).json(CHANNEL_BUSY);

    const sentAt = new Date().toISOString();
    const message = { ...body, externalId: crypto.randomUUID(), sender: 'studio', status: 'sent', sentAt };
    if (chat.failureMode === 'undeliverable') {
      setTimeout(() => chats.reportStatus(message, 'failed', UNDELIVERABLE), DELIVERY_DELAY_MS);
    } else {
      chat.messages.push(message);
      setTimeout(() => chats.reportStatus(message, 'delivered'), DELIVERY_DELAY_MS);
    }
    return response.json({ externalId: message.externalId });
  });

  control.get('/chat', ({ query }, response) => {
    response.json(chats.getChat(query.studioId, query.phone));
  });

  control.post('/inbound', async ({ body }, response) => {
    response.sendStatus(await chats.sendAsCustomer(body));
  });

  control.post('/automated', async ({ body }, response) => {
    response.sendStatus(await chats.sendAsAutomation(body));
  });

  control.post('/read', async ({ body }, response) => {
    const { messages } = chats.getChat(body.studioId, body.phone);
    const deliveredMessages = messages.filter((message) => message.status === 'delivered');
    await Promise.all(deliveredMessages.map((message) => chats.reportStatus(message, 'read')));
    response.sendStatus(204);
  });

  control.post('/failure-mode', ({ body }, response) => {
    chats.getChat(body.studioId, body.phone).failureMode = body.failureMode;
    response.sendStatus(204);
  });

  control.post('/webhook', async ({ body }, response) => {
    response.sendStatus(await sendWebhook(body.type, body.data));
  });
}
