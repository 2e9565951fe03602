import { emailSchema, type User } from '@saltbush/core/api/account';
import type { Command } from 'commander';
import { runWithContext } from '../command-context';
import type { StorageContext } from '../context';
import { OperatorError } from '../operator-error';
import { findUserByEmail, setUserRole } from './user-repository';

/** Resolves a command's EMAIL argument to an existing account. */
export async function resolveEmailArgument(context: StorageContext, argument: string): Promise<User> {
  const email = emailSchema.safeParse(argument).data;
  if (!email) throw new OperatorError(`EMAIL "${argument}" is not an email address.`);
  const user = await findUserByEmail(context, email);
  if (!user)
    throw new OperatorError(`No account has the email ${email}. An account is created at its first sign-in.`);
  return user;
}

export function registerAuthCommands(program: Command): void {
  for (const [name, role, description] of [
    ['grant-moderator', 'moderator', 'let an account approve and reject submissions'],
    ['revoke-moderator', 'traveller', 'remove the moderator role from an account'],
  ] as const) {
    program
      .command(`${name} <EMAIL>`)
      .description(description)
      .action((email: string) =>
        runWithContext(async (context) => {
          const user = await resolveEmailArgument(context, email);
          await setUserRole(context, user.id, role);
          console.log(`${user.email} is now a ${role}.`);
        }),
      );
  }
}
