const MILLISECONDS_PER_HOUR = 3_600_000;

/** The customers' side of the messaging channel, held in memory. */
export function createChats(sendWebhook) {
  const chats = new Map();

  function getChat(studioId, phone) {
    const key = `${studioId}:${phone.replace(/\D/g, '')}`;
    if (!chats.has(key)) chats.set(key, { messages: [], failureMode: 'none' });
    return chats.get(key);
  }

  function sendAsCustomer({ studioId, phone, name, kind = 'text', body, media, hoursAgo = 0 }) {
    const externalId = crypto.randomUUID();
    const sentAt = new Date(Date.now() - hoursAgo * MILLISECONDS_PER_HOUR).toISOString();
    const message = { externalId, kind, body, media, sentAt };
    getChat(studioId, phone).messages.push({ ...message, sender: 'customer' });
    return sendWebhook('message.received', { ...message, studioId, senderPhone: phone, profileName: name });
  }

  function sendAsAutomation({ studioId, phone, body }) {
    const message = { externalId: crypto.randomUUID(), body, sentAt: new Date().toISOString() };
    getChat(studioId, phone).messages.push({ ...message, sender: 'automation', kind: 'text' });
    return sendWebhook('message.automated', { ...message, studioId, recipientPhone: phone });
  }

  function reportStatus(message, status, failure) {
    message.status = status;
    const { studioId, id: messageId, externalId } = message;
    return sendWebhook('message.status', { studioId, messageId, externalId, status, ...failure });
  }

  return { getChat, sendAsCustomer, sendAsAutomation, reportStatus };
}
