import { createTransport } from 'nodemailer';
import type { SMTPError } from 'nodemailer/lib/smtp-connection';
import type { Config } from '../config';

export interface Mailer {
  sendMail: (message: { to: string; subject: string; text: string }) => Promise<unknown>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
}

/** SMTP replies for a malformed or unknown mailbox. */
const BAD_MAILBOX_CODES = [501, 550, 551, 553];

/** True when the SMTP server rejected the recipient. Status 5.7.x is a relay policy, which the operator must fix. */
export function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0, response = '' } = error as SMTPError;
  return (
    command === 'RCPT TO' && BAD_MAILBOX_CODES.includes(responseCode) && !/^\d+[ -]5\.7\./.test(response)
  );
}
