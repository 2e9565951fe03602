import { toRoutePath } from '../lib/navigation/link-path';

export function redirectSystemPath({ path }: { path: string }): string {
  return toRoutePath(path);
}
