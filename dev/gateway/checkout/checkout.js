const STATUS_TEXTS = {
  open: 'Waiting for your payment.',
  paid: 'Paid. Thank you!',
  refunded: 'This payment was refunded.',
  expired: 'This link has expired.',
  unknown: 'There is no such link.',
};

const linkUrl = `/control/payment-links/${location.pathname.split('/').at(-1)}`;
const buttons = document.querySelectorAll('button');

function formatAmount({ amountMinor, currency }) {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.format(amountMinor / 10 ** format.resolvedOptions().maximumFractionDigits);
}

async function renderLink() {
  const link = await (await fetch(linkUrl)).json();
  document.querySelector('[role=status]').textContent = STATUS_TEXTS[link.status];
  if (link.status === 'unknown') return;
  document.querySelector('#description').textContent = link.description;
  document.querySelector('#amount').textContent = formatAmount(link);
  for (const button of buttons) button.hidden = button.dataset.status !== link.status;
}

async function submitAction({ target: { value: action } }) {
  const response = await fetch(`${linkUrl}/${action}`, { method: 'POST' });
  const outcome = action === 'decline' ? 'Your card was declined.' : '';
  document.querySelector('[role=alert]').textContent = response.ok
    ? outcome
    : `Refused with ${response.status}`;
  await renderLink();
}

for (const button of buttons) button.addEventListener('click', submitAction);
await renderLink();
