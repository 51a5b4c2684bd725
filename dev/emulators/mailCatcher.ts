import { once } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { ports } from '../ports';
import { LOOPBACK_HOST } from './addresses';
import type { Mailbox } from './mailbox';
import type { RunningService } from './service';

function createSmtpServer(mailbox: Mailbox): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(mailbox.isDown ? new Error('Simulated outage') : null),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        mailbox.messages.push({
          id: mailbox.messages.length,
          recipients: envelope.rcptTo.map(({ address }) =>
            address.toLowerCase(),
          ),
          headerNames: [...mail.headers.keys()],
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || null,
        });
        callback();
      }, callback);
    },
  });
  // A client that drops its connection must not stop the launcher.
  server.on('error', error => console.error(`Mail catcher: ${error.message}`));
  return server;
}

function createControlApi(mailbox: Mailbox) {
  return express()
    .get('/mailboxes/:address', (request, response) => {
      const address = request.params.address.toLowerCase();
      response.json({
        isDown: mailbox.isDown,
        messages: mailbox.messages.filter(({ recipients }) =>
          recipients.includes(address),
        ),
      });
    })
    .put('/outage', express.json(), (request, response) => {
      mailbox.isDown = request.body.isDown;
      response.sendStatus(204);
    });
}

/** Accepts mail on loopback and keeps it in memory. It forwards nothing. */
export async function startMailCatcher(): Promise<RunningService> {
  const mailbox: Mailbox = { isDown: false, messages: [] };
  const servers = [
    createSmtpServer(mailbox).listen(ports.smtp, LOOPBACK_HOST),
    createControlApi(mailbox).listen(ports.mailCatcher, LOOPBACK_HOST),
  ];
  await Promise.all(servers.map(server => once(server, 'listening')));
  return {
    async stop() {
      await Promise.all(servers.map(server => once(server.close(), 'close')));
    },
  };
}
