import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export type Environment = Record<string, string | undefined>;

const proxyAddressSchema = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected comma-separated addresses or CIDR ranges',
);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
  DATA_DIR: z.string({ error: 'expected the path of a writable directory' }),
  DISK_RESERVE_MB: z.coerce.number().nonnegative().default(500),
  PHOTO_QUOTA_MB: z.coerce.number().positive().default(5_000),
  UPLOAD_IDLE_TIMEOUT_S: z.coerce.number().positive().max(600).default(60),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'expected an origin such as https://maps.example.com' }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected smtp://HOST:PORT or smtps://USER:PASSWORD@HOST:PORT',
  }),
  MAIL_FROM: z.string({ error: 'expected a sender address' }).includes('@', 'expected a sender address'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback')
    .transform((text) => text.trim().split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema)),
  OPERATOR_NAME: z.string().trim().optional(),
  OPERATOR_CONTACT: z.string().trim().optional(),
});

export interface StorageConfig {
  databaseUrl: string;
  dataDirectory: string;
  diskReserveBytes: number;
  /** Per account. */
  photoQuotaBytes: number;
}

export interface Config extends StorageConfig {
  host: string;
  port: number;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  rateLimitPerMinute: number;
  /** A connection is closed when its request body makes no progress for this long. */
  uploadIdleTimeoutMs: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header identifies the client. */
  trustedProxies: string[];
  /** Shown on the legal pages. */
  operator: { name?: string; contact?: string };
}

/** Parses variables with `schema`, treating an empty value as unset. The error names each invalid variable. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path: [name], message }) => {
    return `${String(name)} is ${environment[String(name)] ? 'invalid' : 'not set'}: ${message}`;
  });
  throw new OperatorError(lines.join('\n'));
}

export function readStorageConfig(environment: Environment): StorageConfig {
  const values = parseEnvironment(
    environmentSchema.pick({
      DATABASE_URL: true,
      DATA_DIR: true,
      DISK_RESERVE_MB: true,
      PHOTO_QUOTA_MB: true,
    }),
    environment,
  );
  return {
    databaseUrl: values.DATABASE_URL,
    dataDirectory: path.resolve(values.DATA_DIR),
    diskReserveBytes: values.DISK_RESERVE_MB * 1e6,
    photoQuotaBytes: values.PHOTO_QUOTA_MB * 1e6,
  };
}

export function readConfig(environment: Environment): Config {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    ...readStorageConfig(environment),
    host: values.HOST,
    port: values.PORT,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    uploadIdleTimeoutMs: values.UPLOAD_IDLE_TIMEOUT_S * 1000,
    trustedProxies: values.TRUSTED_PROXIES,
    operator: { name: values.OPERATOR_NAME, contact: values.OPERATOR_CONTACT },
  };
}

export const ENVIRONMENT_FILE = '.env';

/** Adds the variables of ENVIRONMENT_FILE, if it exists. A variable that is already set keeps its value. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
}
