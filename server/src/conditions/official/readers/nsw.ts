import { positionSchema } from '@saltbush/core/api/common';
import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
import { z } from 'zod';
import { composeNote, type EventReader, feedTextSchema, feedTimeSchema, parseHeadingDeg } from '../event';

const laneSchema = z.object({
  extent: feedTextSchema,
  affectedDirection: feedTextSchema,
  roadType: feedTextSchema,
  description: feedTextSchema,
});

/** `closureType` is ROAD_CLOSURE even where `roadextent` is only "Affected". */
const periodSchema = z.object({
  roadextent: feedTextSchema,
  roadtype: feedTextSchema,
  direction: feedTextSchema,
  fromDay: feedTextSchema,
  toDay: feedTextSchema,
  startTime: feedTextSchema,
  finishTime: feedTextSchema,
});

const encodedLineSchema = z
  .object({ coords: z.string() })
  .transform(({ coords }) => decodeTrackLines({ polylines: [coords] })[0]!)
  .pipe(z.array(positionSchema));

function describePeriod(period: z.infer<typeof periodSchema>): string {
  const formatRange = (...ends: string[]): string => ends.filter(Boolean).join(' to ');
  const { roadextent, fromDay, toDay, startTime, finishTime } = period;
  return `${roadextent} ${formatRange(fromDay, toDay)}, ${formatRange(startTime, finishTime)}`.trim();
}

/** Live Traffic NSW hazards, those of councils included. */
export const nswReader: EventReader = z
  .object({
    mainCategory: z.string().nullable(),
    ended: z.boolean(),
    displayName: feedTextSchema,
    adviceA: feedTextSchema,
    otherAdvice: feedTextSchema,
    OrgName: feedTextSchema,
    start: feedTimeSchema,
    end: feedTimeSchema,
    lastUpdated: feedTimeSchema,
    periods: z.array(periodSchema).nullish(),
    encodedPolylines: z.array(encodedLineSchema).nullish(),
    roads: z.array(
      z.object({
        mainStreet: feedTextSchema,
        region: feedTextSchema,
        impactedLanes: z.array(laneSchema).nullish(),
      }),
    ),
  })
  .transform((hazard) => {
    if (hazard.ended) return null;
    const periods = hazard.periods ?? [];
    const lanes = [
      ...hazard.roads.flatMap((road) => road.impactedLanes ?? []),
      ...periods
        .filter(({ fromDay, startTime }) => /^every day all day$/i.test(`${fromDay} ${startTime}`))
        .map(({ roadextent, direction, roadtype }) => ({
          extent: roadextent,
          affectedDirection: direction,
          roadType: roadtype,
          description: '',
        })),
    ];
    // The position of a closed ramp is on the road that it joins.
    const closures = lanes.filter((lane) => /^closed$/i.test(lane.extent) && !/ramp/i.test(lane.roadType));
    const directions = new Set(closures.map((lane) => lane.affectedDirection));
    const lines = hazard.encodedPolylines?.filter((line) => line.length >= 2) ?? [];
    return {
      effect: closures.length > 0 ? 'closed' : 'caution',
      authority: hazard.OrgName,
      roadName: hazard.roads.map((road) => road.mainStreet).join(' / ') || null,
      note: composeNote(
        hazard.displayName,
        ...lanes.map((lane) => !closures.includes(lane) && `${lane.roadType} ${lane.extent}`.trim()),
        ...lanes.map((lane) => lane.description),
        ...periods.map(describePeriod),
        hazard.otherAdvice || hazard.adviceA,
      ),
      startsAt: hazard.start,
      endsAt: hazard.end,
      updatedAt: hazard.lastUpdated,
      headingDeg: parseHeadingDeg([...directions].join()),
      isLaneClosure: closures.length === 0 && !/flood|fire/i.test(hazard.mainCategory ?? ''),
      isInCity: hazard.roads.some(({ region }) => /^syd/i.test(region)),
      ...(lines.length > 0 && { lines, points: [] }),
    };
  });
