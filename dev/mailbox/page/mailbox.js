let newestEmailId;

function renderEmail({ to, subject, text, html, receivedAt }) {
  const article = document.querySelector('#email').content.cloneNode(true);
  article.querySelector('h2').textContent = subject;
  article.querySelector('small').textContent = `To ${to} at ${new Date(receivedAt).toLocaleTimeString()}`;
  article.querySelector('p').textContent = text;
  article.querySelector('iframe').srcdoc = html || '';
  article.querySelector('details').hidden = !html;
  return article;
}

async function refreshEmails() {
  const emails = await (await fetch('emails')).json();
  if (emails[0]?.id === newestEmailId) return;
  newestEmailId = emails[0]?.id;
  document.querySelector('#emails').replaceChildren(...emails.map(renderEmail));
}

refreshEmails();
setInterval(refreshEmails, 1000);
