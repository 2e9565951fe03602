/** A failure that the person running a command can fix. Its message states the cause and the fix. */
export class OperatorError extends Error {}

/** Runs a command's entry function. An OperatorError prints its message alone and exits with status 1. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Returns the `code` of a Node system error or a PostgreSQL error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
