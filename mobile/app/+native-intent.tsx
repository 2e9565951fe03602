import { toRoutePath } from '../lib/navigation/link-path';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return toRoutePath(path, initial);
}
