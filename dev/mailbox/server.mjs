import { fileURLToPath } from 'node:url';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_EMAIL_COUNT = 500;

/** Accepts mail over SMTP and lists it, newest first, on a page and at GET /emails?to=. */
export function startMailbox({ ports, bindAddress }) {
  const emails = [];

  async function storeEmail(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const to = session.envelope.rcptTo[0].address;
    emails.unshift({ id: crypto.randomUUID(), to, subject, text, html, receivedAt: new Date() });
    emails.splice(MAX_EMAIL_COUNT);
  }

  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => storeEmail(stream, session).then(() => callback(), callback),
  }).listen(ports.smtp, '127.0.0.1');

  express()
    .use(express.static(fileURLToPath(new URL('page', import.meta.url))))
    .use(express.static(fileURLToPath(new URL('../styles', import.meta.url))))
    .get('/emails', ({ query }, response) => {
      response.json(emails.filter((email) => !query.to || email.to === query.to));
    })
    .listen(ports.mailbox, bindAddress);
}
