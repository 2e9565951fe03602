import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const STORE_TIMEOUT_MS = 15_000;

export const storeUrlSchema = z
  .url()
  .regex(
    /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/,
    'expected an https URL, or http on localhost',
  );

/** A string schema that applies `parse`, and reports `message` if that throws. */
function createParsedSchema<Output>(parse: (text: string) => Output, message: string): z.ZodType<Output> {
  return z.string({ error: message }).transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

export const privateKeyFileSchema = createParsedSchema(
  (filePath) => createPrivateKey(readFileSync(filePath)),
  'expected the path of a readable .p8 private key',
);

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: storeUrlSchema,
});

export const serviceAccountFileSchema = createParsedSchema(
  (filePath) => serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))),
  'expected the path of a readable service account key in JSON',
);

export class StoreStatusError extends Error {
  constructor(
    host: string,
    readonly status: number,
  ) {
    // The path is omitted because it holds the receipt.
    super(`${host} answered with status ${status}`);
  }
}

/** Resolves to the JSON body, or to null when `isMissing` accepts the response. Any other failure rejects. */
export async function requestStoreJson(
  url: URL,
  init: RequestInit,
  isMissing?: (status: number, body: string) => boolean,
): Promise<unknown> {
  const response = await fetch(url, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  const body = await response.text();
  if (isMissing?.(response.status, body)) return null;
  if (!response.ok) throw new StoreStatusError(url.host, response.status);
  return JSON.parse(body || '{}');
}
