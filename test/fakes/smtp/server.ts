import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerEnvelope } from 'smtp-server';

import { startHttpServer, type FakeServer } from '../startHttpServer';
import { REJECTED_DOMAIN, type InboxMessage } from './client';

export interface FakeSmtpServer extends FakeServer {
  smtpUrl: string;
}

function toInboxMessage(mail: ParsedMail, envelope: SMTPServerEnvelope): InboxMessage {
  const sender = mail.from?.value[0];
  return {
    id: randomUUID(),
    receivedAt: Date.now(),
    recipients: envelope.rcptTo.map(({ address }) => address),
    from: { name: sender?.name ?? '', address: sender?.address ?? '' },
    headerNames: [...mail.headers.keys()],
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
  };
}

/** Starts an SMTP server on `smtpPort` that relays nothing, and its inbox API on `port`. */
export async function startFakeSmtp(options: {
  port: number;
  smtpPort: number;
}): Promise<FakeSmtpServer> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith(`@${REJECTED_DOMAIN}`) ? new Error('No such mailbox') : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        messages.unshift(toInboxMessage(mail, envelope));
        callback();
      }, callback);
    },
  });
  // SMTPServer re-emits each client's socket error, which would otherwise end the process.
  smtpServer.on('error', (error) => console.warn(`Fake SMTP server: ${error.message}`));
  const listener = smtpServer.listen(options.smtpPort, '127.0.0.1');
  await once(listener, 'listening');

  const app = express();
  app.get('/control/messages', ({ query: { recipient } }, response) => {
    response.json(
      typeof recipient === 'string'
        ? messages.filter((message) => message.recipients.includes(recipient))
        : messages,
    );
  });
  const inboxServer = await startHttpServer(app, options.port);

  return {
    url: inboxServer.url,
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    async close() {
      await inboxServer.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
