import { fileURLToPath } from 'node:url';
import { DAY_MS, formatIsoDate } from '@saltbush/core/format/dates';
import { importConditions } from '@saltbush/server/conditions/official/import-conditions';
import type { StorageContext } from '@saltbush/server/context';
import { getMapTable, requireMapVersion } from '@saltbush/server/map-data/versions';
import { sql } from 'kysely';
import { addApprovedReport, addPendingReport, REPORTER_EMAIL, type SampleReport } from './approved-report';

/** Model-written examples of each state. They do not describe the real tracks. */
const SAMPLE_REPORTS: (SampleReport & { ageDays: number; isPending?: boolean })[] = [
  {
    trackName: 'Jarvis Hill Road',
    condition: 'open',
    ageDays: 2,
    note: 'Graded last week. Fine for caravans.',
  },
  {
    trackName: 'Castle Rock Track',
    condition: 'caution',
    ageDays: 5,
    note: 'Deep washout on the last climb. High clearance needed.',
  },
  {
    trackName: 'Chambers Gorge Track',
    condition: 'closed',
    ageDays: 1,
    note: 'Closed after rain. The sign is up at the turn-off.',
  },
  { trackName: 'Skytrek', condition: 'open', ageDays: 75, note: 'Dry and rocky. Allow six hours.' },
  {
    trackName: 'Strzelecki Track',
    condition: 'caution',
    ageDays: 9,
    note: 'Corrugations and bulldust holes.',
  },
  {
    trackName: 'Old Telegraph Track',
    condition: 'closed',
    ageDays: 12,
    note: 'The creeks are too deep to cross.',
  },
  {
    trackName: 'Skytrek',
    condition: 'caution',
    ageDays: 1,
    note: 'Fresh ruts on the descent.',
    isPending: true,
  },
  {
    lat: -30.96874,
    lon: 138.60402,
    hazard: 'washout',
    condition: 'closed',
    ageDays: 3,
    note: 'The creek bank has gone. No way around.',
  },
  {
    lat: -31.01593,
    lon: 138.59767,
    hazard: 'deep_water',
    condition: 'caution',
    isPassable: true,
    ageDays: 1,
    note: 'About 500 mm, with a firm base.',
  },
];

export async function seedConditions(context: StorageContext): Promise<void> {
  const { database } = context;
  const reporterId = database.selectFrom('users').select('id').where('email', '=', REPORTER_EMAIL);
  await database.deleteFrom('conditionReports').where('userId', 'in', reporterId).execute();
  for (const { ageDays, isPending, ...report } of SAMPLE_REPORTS) {
    const observedOn = formatIsoDate(context.getTime().getTime() - ageDays * DAY_MS);
    await (isPending ? addPendingReport : addApprovedReport)(context, { ...report, observedOn });
  }
  const { rows: stations } = await sql<{ poiId: string; lat: number; lon: number }>`
    SELECT id AS poi_id, ST_Y(geom) AS lat, ST_X(geom) AS lon
    FROM ${getMapTable(await requireMapVersion(context), 'pois')} WHERE name = 'Nundroo Roadhouse' AND category = 'fuel'
  `.execute(database);
  for (const station of stations)
    await addApprovedReport(context, {
      ...station,
      hazard: 'no_fuel',
      condition: 'caution',
      note: 'Tanker due Friday.',
    });
  for (const source of ['sample-roads', 'sample-parks']) {
    const filePath = fileURLToPath(new URL(`${source}.geojson`, import.meta.url));
    await importConditions(context, [filePath], { format: 'geojson', source });
  }
}
