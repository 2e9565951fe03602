import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI off the network: no version check, telemetry or DevTools download. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function getProjectPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

/** Runs `expo export` in the workspace `project`. */
export async function exportBundles(
  project: 'mobile' | 'dev',
  exportArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
    cwd: getProjectPath(project),
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', ...environment },
    maxBuffer: 50_000_000,
  });
}
