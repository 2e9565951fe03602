import type { Position } from '../api/common';
import type { ElevationSample, TrackDay, TrackStatistics } from '../api/trips';
import { toLatLon } from '../geo/distance';
import { formatDayNumber } from './days';
import { downsampleProfile } from './simplify';
import { sumStatistics } from './statistics';
import { DETAIL_LEVELS, type SectionDetail, type SectionOutline, type TrackSection } from './track-sections';

const PROFILE_BUCKET_COUNT = 150;
const MAX_READ_BUCKET_COUNT = 1_500;
/**
 * A map's coarsest level stays inside the distance at which following reports "off route", and its
 * latest stretch keeps full detail for retracing.
 */
const VERTEX_BUDGETS = {
  map: { vertexCount: 17_000, maxLevel: 3, latestVertexCount: 3_000 },
  thumbnail: { vertexCount: 300, maxLevel: 4, latestVertexCount: 0 },
};
export type TrackUsage = keyof typeof VERTEX_BUDGETS;

/** The display data of a set of segments. */
export interface TrackSummary {
  statistics: TrackStatistics;
  /** One line for each day of each segment, if it has two or more distinct positions. */
  lines: Position[][];
  elevationProfile: ElevationSample[];
  /** In date order. */
  days: TrackDay[];
}

export interface DrawnSection extends SectionOutline, SectionDetail {
  /** It starts at the last point of the section before it. */
  isContinuation: boolean;
}

/** The index in DETAIL_LEVELS of each section's line, and of every section's profile. */
export function chooseDetailLevels(
  outlines: readonly SectionOutline[],
  usage: TrackUsage = 'map',
): { lineLevels: number[]; profileLevel: number } {
  const { vertexCount, maxLevel, latestVertexCount } = VERTEX_BUDGETS[usage];
  const countVertices = (level: number): number =>
    outlines.reduce((count, { vertexCounts }) => count + (vertexCounts[level] ?? 0), 0);
  let level = 0;
  while (level < maxLevel && countVertices(level) > vertexCount) level += 1;
  let laterVertexCount = countVertices(0);
  const lineLevels = outlines.map(({ vertexCounts: [finestCount = 0] }) => {
    const isLatest = laterVertexCount <= latestVertexCount;
    laterVertexCount -= finestCount;
    return isLatest ? 0 : level;
  });
  const profileLevel = DETAIL_LEVELS.findIndex(
    ({ profileBucketCount }) =>
      profileBucketCount === 1 || profileBucketCount * outlines.length <= MAX_READ_BUCKET_COUNT,
  );
  return { lineLevels, profileLevel };
}

function addToDay(
  days: Map<number, TrackDay & { endTimeMs: number }>,
  section: DrawnSection,
): TrackDay | null {
  const { dayNumber, statistics, positions } = section;
  if (dayNumber === null) return null;
  const arrival = { end: toLatLon(positions.at(-1) ?? [0, 0]), endTimeMs: statistics.endTimeMs ?? 0 };
  const day = days.get(dayNumber) ?? {
    ...arrival,
    date: formatDayNumber(dayNumber),
    distanceM: 0,
    movingDurationS: 0,
    lineIndexes: [],
  };
  days.set(dayNumber, day);
  day.distanceM += statistics.distanceM;
  day.movingDurationS += statistics.movingDurationS;
  return Object.assign(day, arrival.endTimeMs > day.endTimeMs && arrival);
}

export function assembleTrack(sections: readonly DrawnSection[]): TrackSummary {
  const lines: Position[][] = [];
  const profile: ElevationSample[] = [];
  const days = new Map<number, TrackDay & { endTimeMs: number }>();
  let line: Position[] = [];
  let offsetM = 0;
  sections.forEach((section, index) => {
    const day = addToDay(days, section);
    if (!section.isContinuation || section.dayNumber !== sections[index - 1]?.dayNumber) {
      line = section.positions.slice(0, 1);
    }
    if (line.length === 1 && section.positions.length > 1) {
      day?.lineIndexes.push(lines.length);
      lines.push(line);
    }
    line.push(...section.positions.slice(1));
    for (const { distanceM, elevationM } of section.profile)
      profile.push({ distanceM: offsetM + distanceM, elevationM });
    offsetM += Math.round(section.statistics.distanceM);
  });
  const statistics = sumStatistics(sections.map((section) => section.statistics));
  const repeatedPointCount = sections.filter((section) => section.isContinuation).length;
  return {
    statistics: { ...statistics, pointCount: statistics.pointCount - repeatedPointCount },
    lines,
    elevationProfile: downsampleProfile(profile, PROFILE_BUCKET_COUNT),
    days: [...days].sort(([first], [second]) => first - second).map(([, { endTimeMs, ...day }]) => day),
  };
}

/** Each of `runs` is the consecutive sections of one unbroken line. `lineLevel` overrides the level of detail. */
export function summarizeTrack(runs: readonly (readonly TrackSection[])[], lineLevel?: number): TrackSummary {
  const sections = runs.flatMap((run) =>
    run.map((section, index) => ({ ...section, isContinuation: index > 0 })),
  );
  const { lineLevels, profileLevel } = chooseDetailLevels(sections.map((section) => section.outline));
  return assembleTrack(
    sections.map(({ outline, details, isContinuation }, index) => ({
      ...outline,
      isContinuation,
      positions: details[lineLevel ?? lineLevels[index] ?? 0]?.positions ?? [],
      profile: details[profileLevel]?.profile ?? [],
    })),
  );
}
