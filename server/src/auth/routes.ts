import {
  CODE_LIFETIME_MINUTES,
  sessionSchema,
  signInCodeRequestSchema,
  signInVerifyRequestSchema,
} from '@saltbush/core/api/account';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/server';
import { isRecipientRejection, type Mailer } from './mailer';
import { enforceHourlyLimit, refundHourlyLimit } from './rate-limit';
import { createSession, requireUser, revokeSession } from './sessions';
import { consumeSignInCode, issueSignInCode } from './sign-in-codes';
import { findOrCreateUser } from './user-repository';

const CODES_PER_EMAIL_PER_HOUR = 6;
// A roadhouse's wifi or a mobile carrier puts many travellers behind one address.
const CODES_PER_CLIENT_PER_HOUR = 100;
const ATTEMPTS_PER_CLIENT_PER_HOUR = 300;

export function registerAuthRoutes(app: App, context: ServerContext, mailer: Mailer): void {
  app.post(
    '/auth/code',
    { schema: { summary: 'Email a sign-in code', body: signInCodeRequestSchema } },
    async (request, reply) => {
      const { email } = request.body;
      const clientSubject = `code-client:${request.ip}`;
      const emailSubject = `code-email:${email}`;
      await enforceHourlyLimit(context, clientSubject, CODES_PER_CLIENT_PER_HOUR);
      await enforceHourlyLimit(context, emailSubject, CODES_PER_EMAIL_PER_HOUR);
      await issueSignInCode(context, email, async (code) => {
        try {
          await mailer.sendMail({
            to: email,
            subject: `${code} is your Saltbush sign-in code`,
            text: `Your Saltbush sign-in code is ${code}.\n\nIt works once and expires in ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email.\n`,
          });
        } catch (error) {
          await refundHourlyLimit(context, emailSubject);
          if (isRecipientRejection(error)) {
            throw new HttpError(
              400,
              'email_rejected',
              'That address can’t receive email. Check the address and try again.',
            );
          }
          await refundHourlyLimit(context, clientSubject);
          request.log.error(error);
          throw new HttpError(
            503,
            'mail_unavailable',
            'The email could not be sent. Try again in a few minutes.',
          );
        }
      });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a code for a session',
        body: signInVerifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const { email, code } = request.body;
      await enforceHourlyLimit(context, `verify-client:${request.ip}`, ATTEMPTS_PER_CLIENT_PER_HOUR);
      await consumeSignInCode(context, email, code);
      const user = await findOrCreateUser(context, email);
      return { token: await createSession(context, user.id), user };
    },
  );

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign out, revoking the token' } },
    async (request, reply) => {
      await requireUser(context, request);
      await revokeSession(context, request);
      return reply.status(204).send();
    },
  );
}
