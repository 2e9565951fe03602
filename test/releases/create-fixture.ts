// Stores a device and a server database written by this release. Run `npm run release:fixture` once per release.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { toCellId } from '@saltbush/core/offline/cells';
import { createDrive, START_TIME_MS } from '@saltbush/core/testing/gps-simulation';
import { toUntimedSample } from '@saltbush/core/trips/untimed-sample';
import { queueHazardReport } from '@saltbush/mobile/lib/conditions/reports';
import { addRegion } from '@saltbush/mobile/lib/offline/region-actions';
import { refreshCatalogue } from '@saltbush/mobile/lib/products/refresh';
import { updateProfile } from '@saltbush/mobile/lib/profile/repository';
import { getRecorder } from '@saltbush/mobile/lib/recording/recorder';
import { queueReview } from '@saltbush/mobile/lib/reviews/outbox';
import { updateLine } from '@saltbush/mobile/lib/trips/line-repository';
import { readSegmentGroups } from '@saltbush/mobile/lib/trips/track-repository';
import { grantEntitlement } from '@saltbush/server/products/entitlement-repository';
import { addTestProduct } from '@saltbush/server/products/testing/test-product';
import { createCommunityServer } from '@saltbush/server/testing/community';
import { version } from '../../package.json';
import { createSyncDevice } from '../support/sync-devices';
import { createPlanWrite, createPoints, createStraightPlan, HAWKER, MONDAY } from '../support/sync-records';
import { readStoredState } from './stored-state';

function dumpSqlite(sqlite) {
  const objects = sqlite
    .prepare(`SELECT type, name, sql FROM sqlite_master WHERE name NOT LIKE 'sqlite_%'`)
    .all();
  const insertStatements = objects
    .filter(({ type }) => type === 'table')
    .flatMap(({ name }) => {
      const values = sqlite
        .pragma(`table_info(${name})`)
        .map((column) => `quote(${column.name})`)
        .join(` || ', ' || `);
      return sqlite
        .prepare(`SELECT 'INSERT INTO ${name} VALUES (' || ${values} || ')' FROM ${name}`)
        .pluck()
        .all();
    });
  const userVersion = sqlite.pragma('user_version', { simple: true });
  return [
    'PRAGMA foreign_keys = OFF',
    ...objects.map(({ sql }) => sql),
    ...insertStatements,
    `PRAGMA user_version = ${userVersion}`,
    '',
  ].join(';\n');
}

function dumpPostgres(databaseUrl) {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--no-comments', '--exclude-schema=map_*'];
  return execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' }).replace(
    /^(--.*|\\.*|SET .*|)\n/gm,
    '',
  );
}

const server = await createCommunityServer();
const account = await server.createAccount({ email: 'release@example.com' });
const apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
let timeMs = START_TIME_MS;
const device = await createSyncDevice({ apiUrl, fetch }, account, {
  getTimeMs: () => timeMs,
  locationProvider: { recordingUpdates: { startUpdates: async () => undefined } },
});

const tripId = await device.createTrip('Synced trip', { notes: 'Fuel & ice' });
await device.addPoints(tripId, createPoints(5));
await device.addWaypoint(tripId, 'Creek camp');
await device.addPoints(tripId, createPoints(3).map(toUntimedSample));
const [line] = (await readSegmentGroups(device.database, tripId)).namedLines;
await updateLine(device.database, tripId, line, { name: 'Old coach road' }, device.getTimestamp());
await updateProfile(
  device.database,
  { home: { ...HAWKER, label: 'Hawker' }, fuelRangeKm: 700, towing: 'camper' },
  MONDAY,
);
await device.runSync();
await server.sendRequest('POST', '/sync/push', {
  account,
  body: { routePlans: [createPlanWrite(tripId, createStraightPlan('Marree'))] },
});
await server.sendRequest('POST', `/trips/${tripId}/share`, { account });
await server.uploadPhoto(account, { tripId });
await server.sendDecision(await server.submitReview(account, 'n1', { rating: 4, text: 'Shady' }), 'approve');
const product = await addTestProduct(server.context, 'relief');
await grantEntitlement(server.context, {
  userId: account.user.id,
  productId: product.id,
  expiresAt: '2099-01-01T00:00:00Z',
});
await refreshCatalogue(device.runtime);
await device.runSync();

await addRegion(
  device.runtime,
  { name: 'Hawker', productId: 'touring', tilesetIds: ['base'], cells: [toCellId(452, 303)] },
  0,
);
await queueReview(device.database, {
  poiId: 'n2',
  poiName: 'Camp 2',
  rating: 5,
  text: 'Written offline',
  submittedAt: MONDAY,
});
await queueHazardReport(device.runtime, { point: HAWKER, hazard: 'washout', isPassable: false });
await getRecorder(device.runtime).startRecording(await device.createTrip('Unsynced recording'));
for (const fix of createDrive(0, 5)) {
  timeMs = fix.t;
  await getRecorder(device.runtime).handleFixes([fix]);
}
await server.context.database.deleteFrom('mapVersions').execute();

const directory = new URL(`${version}/`, import.meta.url);
await mkdir(directory, { recursive: true });
await writeFile(new URL('expected.json', directory), JSON.stringify(await readStoredState(device)));
await writeFile(new URL('device.sql', directory), dumpSqlite(device.connection.sqlite));
await writeFile(new URL('server.sql', directory), dumpPostgres(server.environment.DATABASE_URL));
await server.close();
