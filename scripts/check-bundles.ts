// Exports the production bundles and fails if one contains a module from dev/ or a test module.
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportBundles } from './expo-export';

const PLATFORMS = ['ios', 'android', 'web'];
const FORBIDDEN_SOURCE = /(^|\/)(dev|testing)\/|\.test\.tsx?$/;

async function listProjectSources(bundleDirectory: string): Promise<string[]> {
  const sources: string[] = [];
  for (const fileName of await readdir(bundleDirectory)) {
    if (!fileName.endsWith('.map')) continue;
    const sourceMap = JSON.parse(await readFile(path.join(bundleDirectory, fileName), 'utf8')) as {
      sources: string[];
    };
    sources.push(...sourceMap.sources.filter((source) => !/node_modules\/(?!@saltbush)/.test(source)));
  }
  return sources;
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'saltbush-bundles-'));
try {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await exportBundles('mobile', [
    '--platform',
    'all',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArguments,
  ]);
  for (const platform of PLATFORMS) {
    const sources = await listProjectSources(path.join(outputDirectory, '_expo/static/js', platform));
    if (!sources.some((source) => source.endsWith('bootstrap/register-app.tsx'))) {
      throw new Error(`The ${platform} source map does not list the app's own modules`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0)
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    console.log(`${platform}: ${sources.length} project modules, none from dev/`);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
