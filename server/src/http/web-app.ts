import fastifyStatic from '@fastify/static';
import type { App } from './server';

/** Expo puts a content hash in the name of every bundle and asset. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Serves the browser build under /app/. A path outside the asset directories is a client-side route. */
export async function registerWebApp(app: App, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    serve: false,
    cacheControl: false,
    preCompressed: true,
    dotfiles: 'allow',
  });
  const options = { schema: { hide: true }, config: { rateLimit: false }, logLevel: 'warn' } as const;
  for (const url of ['/', '/app']) app.get(url, options, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    const filePath = request.params['*'];
    const isFile = /^(_expo|assets)\/|^[\w-]+\.\w+$/.test(filePath);
    return reply
      .header(
        'cache-control',
        isFile && HASHED_FILE.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache',
      )
      .sendFile(isFile ? filePath : 'index.html');
  });
}
