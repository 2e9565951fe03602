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
const COMMUNITY_CONNECTION_COUNT = 4;
const PROBE_CONNECTION_COUNT = 1;

// Each of these two groups has public routes, and a connection pool that keeps them from delaying sync or sign-in.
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

const COMMUNITY_ROUTE_REGISTRARS = [registerPhotoRoutes, registerReviewRoutes, registerSharingRoutes];

const ROUTE_REGISTRARS = [
  registerWordRoutes,
  registerSyncRoutes,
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
  const communityContext = createContext(context.config, COMMUNITY_CONNECTION_COUNT, context.getTime);
  const probeContext = createContext(context.config, PROBE_CONNECTION_COUNT, context.getTime);
  for (const { pool } of [mapContext, communityContext, probeContext])
    app.addHook('onClose', () => pool.end());
  registerHealthRoutes(app, probeContext);
  registerAuthRoutes(app, context, mailer);
  await registerBillingRoutes(app, context, receiptVerifiers);
  for (const registerRoutes of MAP_ROUTE_REGISTRARS) await registerRoutes(app, mapContext);
  for (const registerRoutes of COMMUNITY_ROUTE_REGISTRARS) await registerRoutes(app, communityContext);
  for (const registerRoutes of ROUTE_REGISTRARS) await registerRoutes(app, context);
  return app;
}
