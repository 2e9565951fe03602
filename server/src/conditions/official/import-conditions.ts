import type { ConditionSource, RoadCondition } from '@saltbush/core/api/conditions';
import { hasEnded } from '@saltbush/core/conditions/condition-rules';
import { formatInteger } from '@saltbush/core/format/units';
import { formatAestDate } from '@saltbush/core/routing/leg-dates';
import { splitWords } from '@saltbush/core/search/normalize';
import type { StorageContext } from '../../context';
import type { Database } from '../../database/connection';
import { findMapVersion, type MapStorage } from '../../map-data/versions';
import type { EventReader, OfficialEvent } from './event';
import { createImportError, type FeedFile, readFeedFile } from './feed-file';
import { locateEvent } from './locate-event';
import { geojsonReader } from './readers/geojson';
import { nswReader } from './readers/nsw';
import { qldReader } from './readers/qld';
import { saReader } from './readers/sa';
import { waReader } from './readers/wa';
import { findSource, listSources, saveSource, type StoredSource, withSourcesLocked } from './repository';

const MAX_EVENT_COUNT = 50_000;
const STATE_CODES = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'];

const STATE_FEEDS = {
  nsw: { reader: nswReader, name: 'Live Traffic NSW', credit: '© Transport for NSW, CC BY' },
  qld: {
    reader: qldReader,
    name: 'QLDTraffic',
    credit: '© State of Queensland (Department of Transport and Main Roads), CC BY 4.0',
  },
  sa: {
    reader: saReader,
    name: 'Traffic SA',
    credit: '© Government of South Australia (Department for Infrastructure and Transport), CC BY',
  },
  wa: { reader: waReader, name: 'Main Roads WA', credit: '© Commissioner of Main Roads, CC BY 4.0' },
} satisfies Record<string, { reader: EventReader; name: string; credit: string }>;

export const FEED_FORMATS = [...Object.keys(STATE_FEEDS), 'geojson'];

export interface ConditionImportOptions {
  format: keyof typeof STATE_FEEDS | 'geojson';
  /** With the format `geojson`. */
  source?: string;
  allowEmpty?: boolean;
}

interface MatchCounts {
  matchedCount: number;
  unmatchedCount: number;
}

export interface ConditionImportResult extends MatchCounts {
  sourceName: string;
  skippedCount: number;
}

/** Names that differ only in case and punctuation are one source. */
export function toSourceId(name: string): string {
  return splitWords(name).join('-');
}

function describeSource(
  { format, source }: ConditionImportOptions,
  files: readonly FeedFile[],
): Omit<ConditionSource, 'importedAt'> {
  if (format !== 'geojson') {
    if (source) throw createImportError('--source applies only to --format geojson.');
    const { name, credit } = STATE_FEEDS[format];
    return { id: format, name, credit, state: format.toUpperCase() };
  }
  const id = toSourceId(source ?? '');
  if (!source || !id) throw createImportError('--format geojson needs --source NAME.');
  if (Object.hasOwn(STATE_FEEDS, id))
    throw createImportError(
      `--source ${source} would replace the feed of --format ${id}. Choose another name.`,
    );
  const findMember = (key: 'authority' | 'credit' | 'state'): string | undefined =>
    files.find((file) => file[key])?.[key];
  const name = findMember('authority') ?? source.trim();
  const state = findMember('state')?.toUpperCase() ?? null;
  if (state && !STATE_CODES.includes(state))
    throw createImportError(`"state" is ${state}; expected one of ${STATE_CODES.join(', ')}.`);
  return { id, name, credit: findMember('credit') ?? `© ${name}`, state };
}

/**
 * Drops what has ended, has no geometry, closes a city lane, or repeats another feature: publishers list one
 * event in several files, and as both a point and a line. The remaining ids are made unique.
 */
function selectEvents(events: readonly OfficialEvent[], nowMs: number): OfficialEvent[] {
  const eventsById = new Map<string, OfficialEvent[]>();
  const current = events.filter(
    (event) =>
      !hasEnded(event, nowMs) &&
      !(event.isLaneClosure && event.isInCity) &&
      event.points.length + event.lines.length + event.polygons.length > 0,
  );
  for (const event of current.sort((first, second) => second.lines.length - first.lines.length)) {
    const siblings = eventsById.get(event.id) ?? [];
    const original = siblings.find(
      (sibling) =>
        sibling.effect === event.effect &&
        ((sibling.lines.length > 0 && event.lines.length + event.polygons.length === 0) ||
          JSON.stringify(sibling) === JSON.stringify(event)),
    );
    if (original) original.updatedAt ??= event.updatedAt;
    else eventsById.set(event.id, [...siblings, event]);
  }
  return [...eventsById]
    .sort(([first], [second]) => first.localeCompare(second, 'en'))
    .flatMap(([id, siblings]) =>
      siblings.map((event, index) => ({ ...event, id: index ? `${id}~${index}` : id })),
    );
}

/** An event without an update time keeps that of the import in which its content last changed. */
function addUpdateTimes(
  events: OfficialEvent[],
  previousEvents: OfficialEvent[],
  now: string,
): OfficialEvent[] {
  const getKey = ({ id, effect, note }: OfficialEvent): string => [id, effect, note].join();
  const previousTimes = new Map(previousEvents.map((event) => [getKey(event), event.updatedAt]));
  return events.map((event) => ({
    ...event,
    updatedAt: event.updatedAt ?? previousTimes.get(getKey(event)) ?? now,
  }));
}

async function matchSource(
  transaction: Database,
  map: MapStorage,
  source: Omit<StoredSource, 'conditions'>,
): Promise<MatchCounts> {
  const conditions: RoadCondition[] = [];
  const counts = { matchedCount: 0, unmatchedCount: 0 };
  for (const event of source.events) {
    const {
      id,
      effect,
      maxWeightKg,
      roadName,
      note,
      startsAt,
      endsAt,
      updatedAt = source.importedAt,
    } = event;
    const parts = await locateEvent(transaction, map, event);
    if (parts.length === 0) continue;
    counts[parts.some(({ extent }) => extent !== 'unmatched') ? 'matchedCount' : 'unmatchedCount']++;
    const fields = {
      authority: event.authority || source.name,
      sourceId: source.id,
      ...{ effect, maxWeightKg, roadName, note, startsAt, endsAt },
      observedOn: formatAestDate(Math.min(Date.parse(updatedAt), Date.parse(source.importedAt))),
    };
    parts.forEach((part, index) =>
      conditions.push({ id: `${source.id}:${id}${index ? `#${index}` : ''}`, ...fields, ...part }),
    );
  }
  await saveSource(transaction, { ...source, conditions });
  return counts;
}

/** Replaces one source's conditions with those of `filePaths`, or throws an OperatorError and changes nothing. */
export async function importConditions(
  context: StorageContext,
  filePaths: readonly string[],
  options: ConditionImportOptions,
): Promise<ConditionImportResult> {
  const { format, allowEmpty } = options;
  const reader = format === 'geojson' ? geojsonReader : STATE_FEEDS[format].reader;
  const files: FeedFile[] = [];
  for (const filePath of filePaths) files.push(await readFeedFile(filePath, format, reader));
  const source = { ...describeSource(options, files), importedAt: context.getTime().toISOString() };
  const featureCount = files.reduce((sum, file) => sum + file.featureCount, 0);
  if (featureCount === 0 && !allowEmpty) {
    throw createImportError(
      `The files hold no events, which would reopen every road that ${source.name} has closed. If that is right, add --allow-empty.`,
    );
  }
  if (featureCount > MAX_EVENT_COUNT)
    throw createImportError(`A source is limited to ${formatInteger(MAX_EVENT_COUNT)} events.`);
  const selected = selectEvents(
    files.flatMap((file) => file.events),
    Date.parse(source.importedAt),
  );
  const counts = await withSourcesLocked(context.database, async (transaction) => {
    // Read under the lock, so that a map import either precedes this or rematches it.
    const map = await findMapVersion({ ...context, database: transaction });
    if (!map) throw createImportError('There is no map to match the events to. Run import-map first.');
    const previous = await findSource(transaction, source.id);
    const events = addUpdateTimes(selected, previous?.events ?? [], source.importedAt);
    return matchSource(transaction, map, { ...source, events });
  });
  const skippedCount = featureCount - counts.matchedCount - counts.unmatchedCount;
  return { ...counts, skippedCount, sourceName: source.name };
}

/** Matches every source to `map`. Until then their earlier matches apply, as they do on an older download. */
export function rematchConditions({ database }: StorageContext, map: MapStorage): Promise<void> {
  return withSourcesLocked(database, async (transaction) => {
    for (const { id } of await listSources(transaction))
      await matchSource(transaction, map, (await findSource(transaction, id))!);
  });
}
