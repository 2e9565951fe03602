import { createSmtpMailer } from '@saltbush/server/auth/mailer';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMailInbox } from '../../dev/server/mail-inbox';

let server;
let mailer;
beforeAll(async () => {
  server = await createTestServer({
    mailer: { sendMail: (message) => mailer.sendMail(message) },
    logLevel: 'silent',
  });
});
afterAll(() => server.close());

async function connectInbox(recipientError) {
  const inbox = await startMailInbox(undefined, recipientError);
  onTestFinished(inbox.close);
  mailer = createSmtpMailer({ ...server.context.config, smtpUrl: inbox.smtpUrl });
  return inbox;
}

test.each([
  [550, '5.1.1 No such user', 'Check the address'],
  [550, '5.7.1 Relaying denied', 'could not be sent'],
  [451, '4.3.0 Try again later', 'could not be sent'],
])(
  'reports SMTP %d %s as "%s", and keeps the hourly limit and the earlier code',
  async (responseCode, reason, expectedMessage) => {
    const email = `${crypto.randomUUID()}@example.com`;
    const requestCode = () => server.sendRequest('POST', '/auth/code', { body: { email } });
    const inbox = await connectInbox();
    await requestCode();
    const [code] = inbox.messages[0].subject.match(/\d{6}/);

    await connectInbox(Object.assign(new Error(reason), { responseCode }));
    for (let count = 0; count < 6; count++)
      expect((await requestCode()).json().message).toContain(expectedMessage);

    expect((await server.sendRequest('POST', '/auth/verify', { body: { email, code } })).statusCode).toBe(
      200,
    );
    await connectInbox();
    expect((await requestCode()).statusCode).toBe(204);
  },
);
