import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config';
import type { App } from '../http/server';

/** These match mobile/app.config.js. */
const APPLICATION_ID = 'au.saltbush.app';
const LINK_PATHS = ['/app/shared/*', '/app/pois/*'];

const environmentSchema = z.object({
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'expected 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((text) => text.toUpperCase().split(/\s*,\s*/))
    .pipe(
      z.array(
        z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'expected 32 colon-separated hexadecimal bytes'),
      ),
    )
    .optional(),
});

/** Serves the files with which iOS and Android verify that the app may open this origin's links. */
export function registerAppLinkRoutes(app: App, environment: Environment): void {
  const { APPLE_TEAM_ID: teamId, ANDROID_CERT_SHA256: fingerprints } = parseEnvironment(
    environmentSchema,
    environment,
  );
  const options = { schema: { hide: true } };
  if (teamId) {
    app.get('/.well-known/apple-app-site-association', options, () => ({
      applinks: {
        details: [
          { appIDs: [`${teamId}.${APPLICATION_ID}`], components: LINK_PATHS.map((path) => ({ '/': path })) },
        ],
      },
    }));
  }
  if (fingerprints) {
    app.get('/.well-known/assetlinks.json', options, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ]);
  }
}
