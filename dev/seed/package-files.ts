import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Locates a data file of an installed package, whose `exports` need not list it. */
export function getPackageFilePath(packageName: string, relativePath: string): string {
  const filePath = createRequire(import.meta.url)
    .resolve.paths(packageName)
    ?.map((directory) => path.join(directory, packageName, relativePath))
    .find((candidate) => existsSync(candidate));
  if (!filePath) throw new Error(`${packageName}/${relativePath} is not installed. Run "npm ci".`);
  return filePath;
}
