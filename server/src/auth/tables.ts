import type { User } from '@saltbush/core/api/account';
import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    users: {
      id: Generated<string>;
      email: string;
      role: Generated<User['role']>;
      displayName: string | null;
      homeTown: string | null;
      vehicle: string | null;
      createdAt: string;
    };
    /** `userId` is null once the account is deleted, so that its other devices receive ACCOUNT_DELETED_CODE. */
    sessions: { tokenHash: string; userId: string | null; lastUsedAt: string };
    signInCodes: { email: string; codeHash: string; salt: string; attemptCount: number; expiresAt: string };
    rateLimitWindows: { key: string; requestCount: number; expiresAt: string };
  }
}
