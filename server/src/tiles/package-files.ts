import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

/** Reads a font or icon from an installed package: `@mapbox/maki/icons/fuel.svg`. */
export function readPackageFile(moduleId: string): Promise<Buffer> {
  return readFile(createRequire(import.meta.url).resolve(moduleId));
}
