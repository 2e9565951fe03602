import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { renderPrivacyPage, renderTermsPage } from './pages';

export function registerLegalRoutes(app: App, { config: { operator } }: ServerContext): void {
  const pages = { '/privacy': renderPrivacyPage(operator), '/terms': renderTermsPage(operator) };
  for (const [url, html] of Object.entries(pages)) {
    app.get(url, { schema: { hide: true } }, (_request, reply) =>
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html),
    );
  }
}
