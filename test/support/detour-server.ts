import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { addApprovedReport } from '../../dev/seed/conditions/approved-report';
import { CAMP, CLOSED_TRACK_NAMES, DETOUR_FEATURES, START } from './detour-map';

export async function startDetourServer() {
  const server = await createTestServer();
  await importFixtureMap(server.context, DETOUR_FEATURES);
  for (const trackName of CLOSED_TRACK_NAMES)
    await addApprovedReport(server.context, { trackName, condition: 'closed' });
  // The first route starts the worker threads, which can take longer than the app waits for the server.
  await server.sendRequest('POST', '/route', { body: { stops: [START, CAMP], profile: 'onroad' } });
  return { ...server, apiUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
}

// Jest cannot load the server's ES modules, so it forks this file. The server closes when the parent disconnects.
if (process.argv[1] === import.meta.filename) {
  const { apiUrl, close } = await startDetourServer();
  process.once('disconnect', close);
  process.send(apiUrl);
}
