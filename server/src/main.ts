import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { type AppDependencies, createApp } from './app';
import { createSmtpMailer } from './auth/mailer';
import { createStoreVerifiers } from './billing/receipt-verifiers';
import { readConfig } from './config';
import { openContext } from './context';
import { drainConnections } from './http/connections';
import { startListening } from './http/server';
import { registerWebApp } from './http/web-app';
import { startScheduledJobs } from './jobs';
import { runCommand } from './operator-error';
import { warmUpServer } from './warm-up';

const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

await runCommand(async () => {
  const config = readConfig(process.env);
  const receiptVerifiers = createStoreVerifiers(process.env);
  const context = await openContext(config);
  const dependencies: AppDependencies = {
    context,
    mailer: createSmtpMailer(config),
    receiptVerifiers,
    logLevel: 'info',
  };
  const [app] = await Promise.all([createApp(dependencies), warmUpServer(context)]);
  if (existsSync(WEB_DIRECTORY)) await registerWebApp(app, WEB_DIRECTORY);
  else
    app.log.warn('The browser app is not built, so /app/ and share links answer 404. Run "npm run build".');
  const scheduler = await startScheduledJobs(dependencies, app.log);
  await startListening(app, config);

  async function stopServer(): Promise<void> {
    await drainConnections(app);
    await app.close();
    await scheduler.stop();
    await context.pool.end();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void runCommand(stopServer));
});
