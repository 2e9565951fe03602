import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { exportBundles, getProjectPath } from './expo-export';
import { generateServiceWorker } from './service-worker';

const COMPRESSIBLE_FILE = /\.(js|css|ttf|wasm)$/;

/** The server sends these copies, instead of compressing megabytes for each visitor. */
async function writeCompressedCopies(directory: string): Promise<void> {
  for (const fileName of await readdir(directory, { recursive: true })) {
    const filePath = path.join(directory, fileName);
    if (COMPRESSIBLE_FILE.test(fileName))
      await writeFile(`${filePath}.gz`, gzipSync(await readFile(filePath)));
  }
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
