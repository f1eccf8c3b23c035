import { getFileKind, renderAttachment, uploadFile } from './attachments.js';

const REMINDER = 'Reminder: Vinyasa Flow is tomorrow at 10:00. Reply here to cancel.';
const LOCATION = '12 Harbour Road';

const customerForm = document.querySelector('#customer');
const composerForm = document.querySelector('#composer');
const messageList = document.querySelector('#messages');
const attachmentInput = document.querySelector('#attachment');
// Keyed by externalId. An item is created once, so that a status change does not restart its player.
const renderedItems = new Map();
let renderedJson = '';

function getCustomer() {
  return Object.fromEntries(new FormData(customerForm));
}

async function postControl(path, body) {
  const response = await fetch(`control/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...getCustomer(), ...body }),
  });
  document.querySelector('[role=alert]').textContent = response.ok ? '' : `Refused with ${response.status}`;
  return response.ok;
}

function renderLink(url) {
  return Object.assign(document.createElement('a'), { href: url, target: '_blank', textContent: url });
}

function createItem(message) {
  const { sender, body = '' } = message;
  const text = Object.assign(document.createElement('div'), { className: 'text' });
  text.append(...body.split(/(https?:\/\/\S+)/).map((part, index) => (index % 2 ? renderLink(part) : part)));
  const item = Object.assign(document.createElement('li'), { className: sender });
  item.append(renderAttachment(message), text, document.createElement('small'));
  return item;
}

function renderMessage(message) {
  const { externalId, sentAt, status = '' } = message;
  if (!renderedItems.has(externalId)) renderedItems.set(externalId, createItem(message));
  const item = renderedItems.get(externalId);
  item.lastChild.textContent = `${new Date(sentAt).toLocaleTimeString()} ${status}`;
  return item;
}

/** Whatever is typed in the composer becomes the caption. */
async function sendAttachment() {
  const [file] = attachmentInput.files;
  const message = { kind: getFileKind(file), body: composerForm.elements.body.value };
  attachmentInput.value = '';
  composerForm.reset();
  await postControl('inbound', { ...message, media: await uploadFile(file) });
}

function addClickListener(selector, path, body) {
  document.querySelector(selector).addEventListener('click', () => postControl(path, body));
}

async function refreshChat() {
  const { studioId, phone } = getCustomer();
  const chat = await (await fetch(`control/chat?${new URLSearchParams({ studioId, phone })}`)).json();
  if (JSON.stringify(chat) !== renderedJson) {
    renderedJson = JSON.stringify(chat);
    customerForm.elements.failureMode.value = chat.failureMode;
    messageList.replaceChildren(...chat.messages.map(renderMessage));
    messageList.scrollTop = messageList.scrollHeight;
  }
  if (!document.hidden && chat.messages.some(({ status }) => status === 'delivered'))
    await postControl('read');
}

async function initializeCustomerForm() {
  const query = new URLSearchParams(location.search);
  const studios = query.has('studioId')
    ? [{ id: query.get('studioId'), name: 'Studio' }]
    : await (await fetch('control/studios')).json();
  customerForm.elements.studioId.append(...studios.map(({ id, name }) => new Option(name, id)));
  for (const [name, value] of query) customerForm.elements[name].value = value;
}

composerForm.addEventListener('submit', async (event) => {
  event.preventDefault();
  if (await postControl('inbound', { body: composerForm.elements.body.value })) composerForm.reset();
});
customerForm.elements.failureMode.addEventListener('change', () => postControl('failure-mode'));
attachmentInput.addEventListener('change', sendAttachment);
addClickListener('#sticker', 'inbound', { kind: 'sticker' });
addClickListener('#location', 'inbound', { kind: 'location', body: LOCATION });
addClickListener('#reminder', 'automated', { body: REMINDER });

await initializeCustomerForm();
setInterval(refreshChat, 700);
