import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type AppDependencies, createApp } from '@saltbush/server/app';
import { createSmtpMailer } from '@saltbush/server/auth/mailer';
import { ENVIRONMENT_FILE, loadEnvironmentFile, parseEnvironment, readConfig } from '@saltbush/server/config';
import { openContext, type StorageContext } from '@saltbush/server/context';
import { startListening } from '@saltbush/server/http/server';
import { startScheduledJobs } from '@saltbush/server/jobs';
import { findMapVersion } from '@saltbush/server/map-data/versions';
import { OperatorError, runCommand } from '@saltbush/server/operator-error';
import getPort from 'get-port';
import { z } from 'zod';
import { seedLogins, TEST_LOGINS } from './seed/logins';
import { ensureDatabase } from './server/dev-database';
import { startExpo, waitForBundle } from './server/expo-process';
import { createFakeStore } from './server/fake-store';
import { INBOX_PATH, registerInboxPage, startMailInbox } from './server/mail-inbox';

const portSchema = z.coerce.number().int().min(1).max(65535);
const portsSchema = z.object({ PORT: portSchema.default(3000), EXPO_PORT: portSchema.default(8081) });

async function readFreePorts(): Promise<z.infer<typeof portsSchema>> {
  const ports = parseEnvironment(portsSchema, process.env);
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new OperatorError(
        `Port ${port} is in use. Stop the program that holds it, or set ${name} to a free port.`,
      );
    }
  }
  return ports;
}

/** Seeds unless the database has a map whose files exist, so an imported extract is never replaced. */
async function seedIfNeeded(context: StorageContext): Promise<void> {
  const markerPath = path.join(context.config.dataDirectory, 'seed-in-progress');
  const map = await findMapVersion(context);
  if (map && existsSync(map.directory) && !existsSync(markerPath)) return seedLogins(context);
  console.log('Building the sample map. This happens once.');
  await writeFile(markerPath, '');
  const { seedSampleData } = await import('./seed/seed');
  await seedSampleData(context);
  await rm(markerPath);
}

await runCommand(async () => {
  loadEnvironmentFile();
  const { PORT, EXPO_PORT } = await readFreePorts();
  const inbox = await startMailInbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const config = readConfig({
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/saltbush_dev',
    DATA_DIR: '.data',
    PUBLIC_URL: `http://localhost:${PORT}`,
    MAIL_FROM: 'Saltbush <sign-in@saltbush.test>',
    SMTP_URL: inbox.smtpUrl,
    ...process.env,
  });
  await ensureDatabase(config.databaseUrl);
  const context = await openContext(config);
  // Points `npm run map:import` and `npm run admin` at the same data.
  if (!existsSync(ENVIRONMENT_FILE)) {
    await writeFile(
      ENVIRONMENT_FILE,
      `DATABASE_URL=${config.databaseUrl}\nDATA_DIR=${process.env.DATA_DIR ?? '.data'}\n`,
      { mode: 0o600 },
    );
  }

  const appUrl = `http://localhost:${EXPO_PORT}`;
  const expo = startExpo(EXPO_PORT, config.publicUrl);
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
  await Promise.all([seedIfNeeded(context), waitForBundle(appUrl)]);

  const store = createFakeStore(context);
  const dependencies: AppDependencies = {
    context,
    mailer: createSmtpMailer(config),
    receiptVerifiers: store.receiptVerifiers,
    logLevel: 'warn',
  };
  const app = await createApp(dependencies);
  store.registerRoutes(app);
  registerInboxPage(app, inbox);
  // Links name /app/ on the backend, as in production; in development Expo serves that app.
  for (const url of ['/', '/app/*']) {
    app.get(url, { schema: { hide: true } }, (request, reply) =>
      reply.redirect(appUrl + request.url.replace(/^\/app/, '')),
    );
  }
  await startScheduledJobs(dependencies, app.log);
  await startListening(app, config);

  console.log(`
Saltbush is running. Ctrl-C stops it.

  App     ${appUrl}
  API     ${config.publicUrl}
  Inbox   ${config.publicUrl}${INBOX_PATH}

Test logins (the code appears here and in the inbox):
${TEST_LOGINS.map(({ role, email }) => `  ${role}  ${email}`).join('\n')}
`);
});
