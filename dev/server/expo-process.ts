import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';
import { OperatorError } from '@saltbush/server/operator-error';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, getProjectPath } from '../../scripts/expo-export';

const POLL_INTERVAL_MS = 300;

export function startExpo(port: number, apiUrl: string): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', '--port', String(port)], {
    cwd: getProjectPath('dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Resolves once Expo serves the page at `appUrl` and has compiled its bundle. */
export async function waitForBundle(appUrl: string): Promise<void> {
  const fetchPage = (): Promise<string | null> =>
    fetch(appUrl).then(
      (response) => response.text(),
      () => null,
    );
  let page = await fetchPage();
  while (page === null) page = await delay(POLL_INTERVAL_MS).then(fetchPage);
  const bundlePath = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!bundlePath) throw new OperatorError(`The page at ${appUrl} has no bundle. See Expo's output above.`);
  await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}
