import { registerAccountRoutes } from './account/routes';
import type { Mailer } from './auth/mailer';
import { registerAuthRoutes } from './auth/routes';
import type { ReceiptVerifiers } from './billing/receipt-verifiers';
import { registerBillingRoutes } from './billing/routes';
import { registerConditionRoutes } from './conditions/routes';
import type { ServerContext } from './context';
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

const ROUTE_REGISTRARS = [
  registerProductRoutes,
  registerTileRoutes,
  registerWordRoutes,
  registerPhotoRoutes,
  registerTrackRoutes,
  registerConditionRoutes,
  registerPoiRoutes,
  registerReviewRoutes,
  registerSearchRoutes,
  registerRoutingRoutes,
  registerOfflineRoutes,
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
  registerHealthRoutes(app, context);
  registerAuthRoutes(app, context, mailer);
  await registerBillingRoutes(app, context, receiptVerifiers);
  for (const registerRoutes of ROUTE_REGISTRARS) await registerRoutes(app, context);
  return app;
}
