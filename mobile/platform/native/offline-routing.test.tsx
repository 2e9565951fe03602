import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { createPlanOptions } from '@saltbush/core/routing/plan';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { CAMP, CAMP_REGION, START } from '../../../test/support/detour-map';
import { createResponse } from '../../../test/support/fake-tile-source';
import { readBackboneStatus } from '../../lib/offline/backbone';
import { addRegion } from '../../lib/offline/region-actions';
import { startOfflineMaintenance } from '../../lib/offline/startup';
import { findRoute } from '../../lib/routing/find-route';
import { useRoute } from '../../lib/routing/use-route';
import { RuntimeContext } from '../../lib/runtime/context';
import { createRuntime } from '../../lib/runtime/runtime';
import { eraseDevice } from '../../testing/device-directory';
import { createNativeServices } from './services';

const TIMEOUT_MS = 120_000;
const OPTIONS = createPlanOptions([START, CAMP]);

let serverProcess;
let apiUrl;

beforeAll(async () => {
  serverProcess = fork(require.resolve('../../../test/support/detour-server'), {
    execArgv: ['--import', 'tsx'],
  });
  [apiUrl] = await once(serverProcess, 'message');
}, TIMEOUT_MS);

afterAll(async () => {
  eraseDevice();
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}, TIMEOUT_MS);

async function fetchFromServer(url, { method, headers, body }) {
  const request = sendHttpRequest(`${apiUrl}${new URL(url).pathname}`, { method, headers, agent: false });
  const [response] = await once(request.end(body), 'response');
  return createResponse(await response.toArray(), response.statusCode);
}

test(
  'after an offline restart, routes to a campsite around a closed track with the distance of the server',
  async () => {
    globalThis.fetch = fetchFromServer;
    const onlineRuntime = createRuntime(createNativeServices());
    const stopMaintenance = startOfflineMaintenance(onlineRuntime);
    await addRegion(onlineRuntime, CAMP_REGION, 0);
    await waitFor(
      async () => expect((await readBackboneStatus(onlineRuntime.database)).isInstalled).toBe(true),
      {
        timeout: TIMEOUT_MS,
      },
    );
    stopMaintenance();
    const serverRoute = await findRoute(onlineRuntime, OPTIONS);
    expect(serverRoute).not.toHaveProperty('deviceData');

    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
    const runtime = createRuntime(createNativeServices());
    const { result, unmount } = renderHook(() => useRoute(OPTIONS), {
      wrapper: ({ children }) => (
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
      ),
    });
    await waitFor(() => expect(result.current.plan.route).not.toBeNull(), { timeout: 20_000 });
    expect(result.current.plan.route).toMatchObject({
      distanceM: serverRoute.distanceM,
      segments: [{ name: 'West Road' }, { name: 'Ridge Road' }, { name: 'East Road' }],
      warnings: expect.arrayContaining([
        expect.objectContaining({ code: 'closure_avoided', roadName: 'Gorge Track' }),
      ]),
      deviceData: { closuresUpdatedAt: expect.any(String) },
    });
    unmount();
    runtime.queryClient.clear();
  },
  TIMEOUT_MS,
);
