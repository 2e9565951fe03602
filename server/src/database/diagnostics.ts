import { getErrorCode, OperatorError } from '../operator-error';

const UNAVAILABLE_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'EPIPE',
  '57P01',
  '57P02',
  '57P03',
  '53300',
  '08006',
]);

/** True when PostgreSQL is unreachable, restarting or out of connections. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (UNAVAILABLE_CODES.has(getErrorCode(error) ?? '')) return true;
  // pg raises these without a code.
  return (
    error instanceof Error &&
    /^Connection terminated|timeout exceeded when trying|is not queryable/.test(error.message)
  );
}

/** Converts a connection or set-up failure into an OperatorError. Other errors are returned unchanged. */
export function explainDatabaseError(error: unknown, databaseUrl: string): unknown {
  const { host, username, pathname } = new URL(databaseUrl);
  const databaseName = pathname.slice(1);
  const code = getErrorCode(error);
  const mentionsPostgis = error instanceof Error && /postgis/i.test(error.message);
  if (isDatabaseUnavailable(error)) {
    return new OperatorError(
      `Cannot reach PostgreSQL at ${host}. Start the database server, or set DATABASE_URL to its address.`,
    );
  }
  if (code === '28P01' || code === '28000' || (error instanceof Error && error.message.startsWith('SASL'))) {
    return new OperatorError(
      `PostgreSQL at ${host} refused the password of user "${username}". Put the correct user and password in DATABASE_URL.`,
    );
  }
  if (code === '3D000') {
    return new OperatorError(
      `Database "${databaseName}" does not exist at ${host}. Run "createdb ${databaseName}", or correct DATABASE_URL.`,
    );
  }
  if (mentionsPostgis && code === '42501') {
    return new OperatorError(
      `User "${username}" may not enable PostGIS. As a superuser, run "CREATE EXTENSION postgis" in database "${databaseName}".`,
    );
  }
  if (mentionsPostgis) {
    return new OperatorError(
      `PostgreSQL at ${host} does not have PostGIS. Install it (postgresql-postgis on Debian and Ubuntu, postgis in Homebrew), then start again.`,
    );
  }
  return error;
}
