import { expect, onTestFinished, test, vi } from 'vitest';
import { importFixtureMap } from '../testing/fixture-map';
import { createTestServer } from '../testing/test-server';

vi.mock('@valhallajs/valhallajs', () => {
  throw new Error('Unsupported platform and architecture: win32/x64');
});

test('without a Valhalla binary the import and the server run, and POST /route says why it cannot', async () => {
  const logWarning = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const server = await createTestServer();
  onTestFinished(server.close);
  await importFixtureMap(server.context, [
    {
      tags: { highway: 'primary' },
      line: [
        [138, -32],
        [138, -31],
      ],
    },
  ]);
  expect(logWarning).toHaveBeenCalledWith(expect.stringMatching(/^Routing is disabled: .*Linux x64/));

  expect((await server.sendRequest('GET', '/map/metadata')).statusCode).toBe(200);
  const stops = [
    { lat: -32, lon: 138 },
    { lat: -31, lon: 138 },
  ];
  const response = await server.sendRequest('POST', '/route', { body: { stops, profile: 'onroad' } });
  expect(response.statusCode).toBe(503);
  expect(response.json()).toEqual({
    code: 'routing_unavailable',
    message: expect.stringContaining('needs Linux'),
  });
});
