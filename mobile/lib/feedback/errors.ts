import { ZodError } from 'zod';

/** An error whose message is written for the traveller. */
export class UserFacingError extends Error {}

export const UPDATE_REQUIRED_MESSAGE = 'This needs a newer Saltbush. Update the app to continue.';

const STORAGE_FULL = /disk is full|SQLITE_FULL|quota|ENOSPC|no space left|out of space|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL.test(String(error));
}

export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
  if (isStorageFullError(error)) return 'This device is out of storage. Free some space and try again.';
  return 'Something went wrong. Try again.';
}
