import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { formatDateTime } from '@saltbush/core/format/dates';
import type { App } from '@saltbush/server/http/server';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: ReceivedMessage[];
  close: () => Promise<void>;
}

export const INBOX_PATH = '/dev/inbox';

/**
 * Starts an SMTP server on a free loopback port that stores received messages in memory, or rejects every recipient
 * with `recipientError`.
 */
export async function startMailInbox(
  onMessage?: (message: ReceivedMessage) => void,
  recipientError?: Error,
): Promise<MailInbox> {
  const messages: ReceivedMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onRcptTo: (_address, _session, callback) => callback(recipientError),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const message = {
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          subject,
          text,
          receivedAt: new Date(),
        };
        messages.unshift(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function registerInboxPage(app: App, { messages }: MailInbox): void {
  app.get(INBOX_PATH, { schema: { hide: true }, config: { rateLimit: false } }, (_request, reply) => {
    const entries = messages.map(
      ({ to, subject, text, receivedAt }) =>
        `To: ${to}\nDate: ${formatDateTime(receivedAt)}\nSubject: ${subject}\n\n${text}`,
    );
    return reply
      .type('text/plain; charset=utf-8')
      .header('refresh', '3')
      .send(
        ['Saltbush dev inbox, newest first\n', ...(entries.length > 0 ? entries : ['No mail yet.'])].join(
          `\n${'-'.repeat(60)}\n`,
        ),
      );
  });
}
