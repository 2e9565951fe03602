/** Links name the browser app's path, /app/…, but on a phone the routes have no such prefix. */
export function toRoutePath(link: string): string {
  return link.replace(/^(https?:\/\/[^/]+)?\/app(\/|$)/, '/');
}
