import type { TrackSample } from '@saltbush/core/api/trips';
import { formatDayNumber } from '@saltbush/core/trips/days';
import { createSections, SECTION_STEP_COUNT, type SectionOutline } from '@saltbush/core/trips/track-sections';
import { chooseDetailLevels, type DrawnSection, type TrackUsage } from '@saltbush/core/trips/track-summary';
import type { SqlExecutor } from '../database/database';

/** A segment whose sections lack its latest points. They are rebuilt from `firstSeq`. */
interface OutdatedSegment {
  id: string;
  firstSeq: number;
  pointCount: number;
}

export function listOutdatedSegments(
  executor: SqlExecutor,
  segmentIds: readonly string[],
): Promise<OutdatedSegment[]> {
  return executor.selectRows(
    `SELECT id, pointCount, coalesce(IIF(stepCount = ?, firstSeq + stepCount, firstSeq), 0) AS firstSeq
     FROM recordingSegments LEFT JOIN trackSections
       ON segmentId = id AND firstSeq = (SELECT max(firstSeq) FROM trackSections WHERE segmentId = id)
     WHERE id IN (SELECT value FROM json_each(?)) AND coalesce(firstSeq + stepCount + 1, 0) < pointCount`,
    [SECTION_STEP_COUNT, JSON.stringify(segmentIds)],
  );
}

/** Stores the sections of `points`, which start at `firstSeq`. Resolves to the `seq` from which later points are summarised. */
export async function saveSections(
  transaction: SqlExecutor,
  segmentId: string,
  firstSeq: number,
  points: readonly TrackSample[],
): Promise<number> {
  let [sectionSeq, stepCount] = [firstSeq, 0];
  for (const { outline, details } of createSections(points)) {
    sectionSeq += stepCount;
    stepCount = outline.statistics.pointCount - 1;
    await transaction.runStatement(
      'INSERT OR REPLACE INTO trackSections (segmentId, firstSeq, stepCount, outlineJson) VALUES (?, ?, ?, ?)',
      [segmentId, sectionSeq, stepCount, JSON.stringify(outline)],
    );
    await transaction.runStatement(
      `INSERT OR REPLACE INTO sectionDetails (segmentId, firstSeq, level, positionsJson, profileJson)
       SELECT ?, ?, key, value -> 'positions', value -> 'profile' FROM json_each(?)`,
      [segmentId, sectionSeq, JSON.stringify(details)],
    );
  }
  return stepCount === SECTION_STEP_COUNT ? sectionSeq + stepCount : sectionSeq;
}

export interface SectionOptions {
  /** Selects one day. */
  date?: string;
  /** Sets the level of detail. */
  usage?: TrackUsage;
}

/** In the order of `segmentIds`. */
export async function readSections(
  executor: SqlExecutor,
  segmentIds: readonly string[],
  { date, usage }: SectionOptions,
): Promise<DrawnSection[]> {
  const rows = await executor.selectRows<{ segmentId: string; firstSeq: number; outlineJson: string }>(
    `SELECT segmentId, firstSeq, outlineJson FROM json_each(?) CROSS JOIN trackSections ON segmentId = value
     ORDER BY key, firstSeq`,
    [JSON.stringify(segmentIds)],
  );
  const sections = rows
    .map(({ outlineJson, ...key }) => ({ ...key, ...(JSON.parse(outlineJson) as SectionOutline) }))
    .filter(({ dayNumber }) => !date || (dayNumber !== null && formatDayNumber(dayNumber) === date));
  const { lineLevels, profileLevel } = chooseDetailLevels(sections, usage);
  const selectDetailSql = (columnName: string, levelSql: string): string =>
    `(SELECT ${columnName} FROM sectionDetails
      WHERE segmentId = value ->> 0 AND firstSeq = value ->> 1 AND level = ${levelSql}) AS ${columnName}`;
  const details = await executor.selectRows<{ positionsJson: string; profileJson: string }>(
    `SELECT ${selectDetailSql('positionsJson', 'value ->> 2')}, ${selectDetailSql('profileJson', '?')}
     FROM json_each(?) ORDER BY key`,
    [
      profileLevel,
      JSON.stringify(
        sections.map(({ segmentId, firstSeq }, index) => [segmentId, firstSeq, lineLevels[index]]),
      ),
    ],
  );
  return sections.map((section, index) => ({
    ...section,
    isContinuation: section.segmentId === sections[index - 1]?.segmentId,
    positions: JSON.parse(details[index]?.positionsJson ?? '[]'),
    profile: JSON.parse(details[index]?.profileJson ?? '[]'),
  }));
}
