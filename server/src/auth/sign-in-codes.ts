import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LIFETIME_MINUTES } from '@saltbush/core/api/account';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { deleteExpiredRows, deleteSignInCode, incrementAttemptCount, saveSignInCode } from './repository';

const MAX_ATTEMPTS = 5;

/** A code has only a million values, so it takes a slow hash. */
async function hashCode(code: string, salt: string): Promise<string> {
  return ((await promisify(scrypt)(code, salt, 32)) as Buffer).toString('hex');
}

/** Passes a new code to `sendCode`. It replaces the earlier code of `email` only if that resolves. */
export async function issueSignInCode(
  { database, getTime }: StorageContext,
  email: string,
  sendCode: (code: string) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16).toString('hex');
  const values = {
    codeHash: await hashCode(code, salt),
    salt,
    attemptCount: 0,
    expiresAt: new Date(getTime().getTime() + CODE_LIFETIME_MINUTES * 60_000).toISOString(),
  };
  await sendCode(code);
  await saveSignInCode(database, email, values);
}

/** Deletes the code of `email` if it equals `code`; otherwise throws 400. */
export async function consumeSignInCode(
  { database, getTime }: StorageContext,
  email: string,
  code: string,
): Promise<void> {
  // The attempt is counted before comparing, so concurrent requests cannot exceed MAX_ATTEMPTS.
  const attempt = await incrementAttemptCount(database, email, MAX_ATTEMPTS, getTime());
  if (attempt) {
    if (await deleteSignInCode(database, email, await hashCode(code, attempt.salt))) return;
    if (attempt.attemptCount < MAX_ATTEMPTS) {
      throw new HttpError(
        400,
        'code_incorrect',
        'That code is not right. Check the newest email and try again.',
      );
    }
  }
  throw new HttpError(400, 'code_expired', 'That code has expired or had too many tries. Ask for a new one.');
}

export async function purgeExpiredSignInCodes({ database, getTime }: StorageContext): Promise<void> {
  await deleteExpiredRows(database, 'signInCodes', getTime());
}
