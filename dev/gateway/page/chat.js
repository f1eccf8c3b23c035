const customerForm = document.querySelector('#customer');
const composerForm = document.querySelector('#composer');
const messageList = document.querySelector('#messages');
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

function renderMessage({ sender, body = '', sentAt, status = '' }) {
  const text = Object.assign(document.createElement('div'), { className: 'text' });
  text.append(...body.split(/(https?:\/\/\S+)/).map((part, index) => (index % 2 ? renderLink(part) : part)));
  const details = document.createElement('small');
  details.textContent = `${new Date(sentAt).toLocaleTimeString()} ${status}`;
  const item = Object.assign(document.createElement('li'), { className: sender });
  item.append(text, details);
  return item;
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

await initializeCustomerForm();
setInterval(refreshChat, 700);
