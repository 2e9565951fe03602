import { registerAccountRoutes } from './account/routes';
import type { Mailer } from './auth/mailer';
import { registerAuthRoutes } from './auth/routes';
import type { ReceiptVerifiers } from './billing/receipt-verifiers';
import { registerBillingRoutes } from './billing/routes';
import { registerConditionRoutes } from './conditions/routes';
import { createContext, type ServerContext } from './context';
import { registerHealthRoutes } from './http/health';
import { type App, createHttpServer } from './http/server';
import { registerLegalRoutes } from './legal/routes';
import { registerModerationRoutes } from './moderation/routes';
import { registerOfflineRoutes } from './offline/routes';
import { registerPhotoRoutes } from './photos/routes';
import { registerPoiRoutes } from './pois/routes';
import { registerProductRoutes } from './products/routes';
import { registerReviewRoutes } from './reviews/routes';
import { registerRoutingRoutes } from './routing/routes';
import { registerSearchRoutes } from './search/routes';
import { registerSharingRoutes } from './sharing/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerTileRoutes } from './tiles/routes';
import { registerTrackRoutes } from './tracks/routes';
import { registerWordRoutes } from './words/routes';

export interface AppDependencies {
  context: ServerContext;
  mailer: Mailer;
  receiptVerifiers: ReceiptVerifiers;
  logLevel: 'info' | 'warn' | 'error' | 'silent';
}

const MAP_CONNECTION_COUNT = 8;
const PROBE_CONNECTION_COUNT = 1;

/** These share a connection pool of their own, so that no number of map reads delays sync or sign-in. */
const MAP_ROUTE_REGISTRARS = [
  registerProductRoutes,
  registerTileRoutes,
  registerTrackRoutes,
  registerConditionRoutes,
  registerPoiRoutes,
  registerSearchRoutes,
  registerRoutingRoutes,
  registerOfflineRoutes,
];

const ROUTE_REGISTRARS = [
  registerWordRoutes,
  registerPhotoRoutes,
  registerReviewRoutes,
  registerSyncRoutes,
  registerSharingRoutes,
  registerModerationRoutes,
  registerAccountRoutes,
  registerLegalRoutes,
];

export async function createApp({
  context,
  mailer,
  receiptVerifiers,
  logLevel,
}: AppDependencies): Promise<App> {
  const app = await createHttpServer(context.config, logLevel);
  const mapContext = createContext(context.config, MAP_CONNECTION_COUNT, context.getTime);
  const probeContext = createContext(context.config, PROBE_CONNECTION_COUNT, context.getTime);
  for (const { pool } of [mapContext, probeContext]) app.addHook('onClose', () => pool.end());
  registerHealthRoutes(app, probeContext);
  registerAuthRoutes(app, context, mailer);
  await registerBillingRoutes(app, context, receiptVerifiers);
  for (const registerRoutes of MAP_ROUTE_REGISTRARS) await registerRoutes(app, mapContext);
  for (const registerRoutes of ROUTE_REGISTRARS) await registerRoutes(app, context);
  return app;
}
