import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { exportBundles, getProjectPath } from './expo-export';

const COMPRESSIBLE_FILE = /\.(js|css|ttf|wasm)$/;
const MAX_PRECACHED_FILE_BYTES = 50_000_000;

/** The server sends these copies, instead of compressing megabytes for each visitor. */
async function writeCompressedCopies(directory: string): Promise<void> {
  for (const fileName of await readdir(directory, { recursive: true })) {
    const filePath = path.join(directory, fileName);
    if (COMPRESSIBLE_FILE.test(fileName))
      await writeFile(`${filePath}.gz`, gzipSync(await readFile(filePath)));
  }
}

/** Writes a service worker that precaches every file of the export in `webDirectory`. */
async function generateServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    // The default ignores node_modules, and Expo exports fonts and SQLite under assets/node_modules.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // Files with a content hash in their name can come from the HTTP cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: path.join(webDirectory, 'service-worker.js'),
    navigateFallback: 'index.html',
    // Without skipWaiting a new release takes over at the next launch, so an open tab keeps its own files.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The service worker would be incomplete:\n${warnings.join('\n')}`);
}

/** Builds the browser app of `project` for serving under /app/, and returns the output directory. */
export async function buildWebApp(project: 'mobile' | 'dev'): Promise<string> {
  const outputDirectory = getProjectPath(`${project}/dist/web`);
  const minifyArguments = project === 'dev' ? ['--no-minify'] : [];
  await exportBundles(project, ['--platform', 'web', '--output-dir', outputDirectory, ...minifyArguments], {
    WEB_BASE_PATH: '/app',
  });
  await generateServiceWorker(outputDirectory);
  await writeCompressedCopies(outputDirectory);
  return outputDirectory;
}
