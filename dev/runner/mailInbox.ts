import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, type StackAddresses } from '../addresses';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

// The script assigns mail to textContent, so mail is never parsed as HTML.
const INBOX_PAGE = `<!doctype html><meta charset="utf-8"><title>Carrel mail</title>
<body style="font: 16px system-ui; max-width: 720px; margin: 32px auto; overflow-wrap: anywhere">
<h1>Carrel mail</h1><p>Newest first. Reload to see new mail.</p>
<script type="module">
  const create = (tag, properties) => Object.assign(document.createElement(tag), properties);
  for (const { to, subject, text } of await (await fetch('/messages')).json()) {
    const body = create('p', { style: 'white-space: pre-wrap' });
    body.append(...text.split(/(http\\S+)/).map((part, index) => index % 2 ? create('a', { href: part, textContent: part }) : part));
    document.body.append(create('hr'), create('h2', { textContent: subject }), create('b', { textContent: to }), body);
  }
</script>`;

/** An SMTP server whose inbox is a web page, and JSON at /messages. */
export function startMailInbox({ ports }: StackAddresses): void {
  const messages: ReceivedMail[] = [];
  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
        });
        callback();
      }, callback);
    },
  })
    .on('error', (error) => console.error(`SMTP server error: ${error.message}`))
    .listen(ports.smtp, LOOPBACK_HOST);

  express()
    .get('/', (_request, response) => void response.send(INBOX_PAGE))
    .get('/messages', (_request, response) => void response.json(messages))
    .listen(ports.inbox, LOOPBACK_HOST);
}
