import { isFileUrl } from '../services/file-transfer';

/** Null leaves the current screen open. An opened file is not a route: `useOpenedFiles` receives it. */
export function toRoutePath(link: string, isLaunch: boolean): string | null {
  if (isFileUrl(link)) return isLaunch ? '/trips' : null;
  // Links name the browser app's path, /app/…, but on a phone the routes have no such prefix.
  return link.replace(/^(https?:\/\/[^/]+)?\/app(\/|$)/, '/');
}
