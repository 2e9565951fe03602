import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as waitMs } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createImage } from '../testing/community';
import { lockTable } from '../testing/table-locks';
import { createTestServer } from '../testing/test-server';

const IDLE_TIMEOUT_MS = 1_500;
const FORM_START = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

let server, apiUrl, account;
beforeAll(async () => {
  server = await createTestServer({ environment: { UPLOAD_IDLE_TIMEOUT_S: String(IDLE_TIMEOUT_MS / 1000) } });
  apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
});
beforeEach(async () => void (account = await server.createAccount()));
afterAll(() => server.close());

function startUpload() {
  const headers = { ...account.headers, 'content-type': 'multipart/form-data; boundary=x' };
  const request = createRequest(`${apiUrl}/photos`, { method: 'POST', headers });
  request.write(FORM_START);
  return request;
}

it('closes stalled uploads after the idle timeout, and removes their files', async () => {
  const results = await Promise.all(
    Array.from({ length: 20 }, () => {
      const request = startUpload();
      request.write(Buffer.alloc(100_000));
      return once(request, 'error');
    }),
  );
  expect(new Set(results.map(([error]) => error.code))).toEqual(new Set(['ECONNRESET']));
  const directory = path.join(server.environment.DATA_DIR, 'photos', account.user.id);
  await expect.poll(() => readdir(directory), { timeout: 10_000 }).toEqual([]);
});

it('completes an upload whose transfer and handler each outlast the idle timeout', async () => {
  const lock = await lockTable(server.context, 'photos');
  const jpeg = await createImage().jpeg().toBuffer();
  const request = startUpload();
  const pendingResponse = once(request, 'response');
  request.write(jpeg);
  for (let count = 0; count < 12; count++) {
    await waitMs(IDLE_TIMEOUT_MS / 10);
    request.write('\0');
  }
  request.end('\r\n--x--\r\n');
  await lock.waitForBlockedQueries();
  await waitMs(1.2 * IDLE_TIMEOUT_MS);
  await lock.release();
  const [response] = await pendingResponse;
  expect(await json(response)).toMatchObject({ status: 'pending' });
});

it.each([{ connection: 'keep-alive' }, { connection: 'close' }, { 'transfer-encoding': 'chunked' }])(
  'returns a readable 413 after a client writes 20 MB of JSON, with %o',
  async (extraHeaders) => {
    const headers = { ...account.headers, ...extraHeaders, 'content-type': 'application/json' };
    const request = createRequest(`${apiUrl}/sync/push`, { method: 'POST', headers });
    request.end(Buffer.alloc(20_000_000, ' '));
    const [[response]] = await Promise.all([once(request, 'response'), once(request, 'finish')]);
    expect(await json(response)).toMatchObject({ code: 'request_too_large' });
  },
);
