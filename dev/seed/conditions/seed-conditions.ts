import { DAY_MS, formatIsoDate } from '@saltbush/core/format/dates';
import type { StorageContext } from '@saltbush/server/context';
import { addApprovedReport, addPendingReport, REPORTER_EMAIL, type SampleReport } from './approved-report';

/** Model-written examples of each state. They say nothing about the real tracks. */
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
];

export async function seedConditions(context: StorageContext): Promise<void> {
  const { database } = context;
  const reporterId = database.selectFrom('users').select('id').where('email', '=', REPORTER_EMAIL);
  await database.deleteFrom('conditionReports').where('userId', 'in', reporterId).execute();
  for (const { ageDays, isPending, ...report } of SAMPLE_REPORTS) {
    const observedOn = formatIsoDate(context.getTime().getTime() - ageDays * DAY_MS);
    await (isPending ? addPendingReport : addApprovedReport)(context, { ...report, observedOn });
  }
}
