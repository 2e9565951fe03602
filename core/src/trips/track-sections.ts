import type { Position } from '../api/common';
import type { ElevationSample, TrackSample, TrackStatistics } from '../api/trips';
import { getSolarDayNumber } from './days';
import { roundToPlaces } from './precision';
import { downsampleProfile, simplifyLine } from './simplify';
import { addPointToStatistics, createSegmentStatistics, sumStatistics } from './statistics';

export const DISPLAY_TOLERANCE_M = 2;
export const SECTION_STEP_COUNT = 2_000;
/** Finest first. Stored sections depend on these. */
export const DETAIL_LEVELS = [
  { toleranceM: DISPLAY_TOLERANCE_M, profileBucketCount: 150 },
  { toleranceM: 6, profileBucketCount: 40 },
  { toleranceM: 18, profileBucketCount: 12 },
  { toleranceM: 54, profileBucketCount: 4 },
  { toleranceM: 500, profileBucketCount: 1 },
];

export interface SectionOutline {
  /** Null without times. */
  dayNumber: number | null;
  statistics: TrackStatistics;
  /** At each of DETAIL_LEVELS. */
  vertexCounts: number[];
}

export interface SectionDetail {
  positions: Position[];
  /** Distances count from the start of the section. */
  profile: ElevationSample[];
}

/** A stretch of a segment within one day, simplified in advance. It starts at the last point of the section before it. */
export interface TrackSection {
  outline: SectionOutline;
  details: SectionDetail[];
}

function createSection(points: readonly TrackSample[], dayNumber: number | null): TrackSection {
  const statistics = createSegmentStatistics();
  let detail: SectionDetail = { positions: [], profile: [] };
  for (const point of points) {
    const isRepeated = point.lat === statistics.lastPoint?.lat && point.lon === statistics.lastPoint.lon;
    addPointToStatistics(statistics, point);
    if (isRepeated) continue;
    detail.positions.push([roundToPlaces(point.lon, 6), roundToPlaces(point.lat, 6)]);
    if (point.altM !== null) {
      detail.profile.push({
        distanceM: Math.round(statistics.distanceM),
        elevationM: Math.round(point.altM),
      });
    }
  }
  const details = DETAIL_LEVELS.map(
    ({ toleranceM, profileBucketCount }) =>
      (detail = {
        positions: simplifyLine(detail.positions, toleranceM),
        profile: downsampleProfile(detail.profile, profileBucketCount),
      }),
  );
  const vertexCounts = details.map(({ positions }) => positions.length);
  return { outline: { dayNumber, statistics: sumStatistics([statistics]), vertexCounts }, details };
}

/** Divides consecutive points where a day ends. A step belongs to the day on which it arrives. */
export function createSections(points: readonly TrackSample[]): TrackSection[] {
  const sections: TrackSection[] = [];
  let startIndex = 0;
  let dayNumber: number | null = null;
  points.forEach(({ t, lon }, index) => {
    const pointDayNumber = t === null ? null : getSolarDayNumber(t, lon);
    if (pointDayNumber === null || (dayNumber !== null && pointDayNumber <= dayNumber)) return;
    if (dayNumber !== null && index > startIndex + 1) {
      sections.push(createSection(points.slice(startIndex, index), dayNumber));
      startIndex = index - 1;
    }
    dayNumber = pointDayNumber;
  });
  return points.length > 0 ? [...sections, createSection(points.slice(startIndex), dayNumber)] : [];
}
