import type { Effect } from '@saltbush/core/api/conditions';
import { z } from 'zod';
import {
  composeNote,
  type EventReader,
  feedIdSchema,
  feedTextSchema,
  feedTimeSchema,
  parseHeadingDeg,
} from '../event';

/** By `impact_subtype`. The `impact_type` "Closures" also covers single lanes. */
const EFFECTS = new Map<string, Effect>([
  ['road closed to all traffic', 'closed'],
  ['road closed to through traffic', 'closed'],
  ['all lanes blocked', 'closed'],
  ['restricted to four wheel drive vehicles only', 'four_wheel_drive_only'],
  ['restricted to high clearance vehicles only', 'four_wheel_drive_only'],
]);
const LOAD_LIMIT = /^subject to an? (\d+(?:\.\d+)?) tonne gvm limit$/;

/** QLDTraffic events. */
export const qldReader: EventReader = z
  .object({
    id: feedIdSchema,
    event_type: z.string(),
    event_subtype: feedTextSchema,
    description: feedTextSchema,
    information: feedTextSchema,
    last_updated: feedTimeSchema,
    source: z.object({ provided_by: feedTextSchema }).nullish(),
    road_summary: z.object({ road_name: feedTextSchema, district: feedTextSchema }).nullish(),
    impact: z.object({
      direction: feedTextSchema,
      impact_type: feedTextSchema,
      impact_subtype: feedTextSchema,
    }),
    duration: z.object({
      start: feedTimeSchema,
      end: feedTimeSchema,
      recurrences: z
        .array(
          z.object({ description: feedTextSchema, startTime: feedTextSchema, allDay: z.boolean().nullish() }),
        )
        .nullish(),
    }),
  })
  .transform(({ impact, duration, ...event }) => {
    const subtype = impact.impact_subtype.toLowerCase();
    const maxWeightKg = Number(LOAD_LIMIT.exec(subtype)?.[1]) * 1000 || undefined;
    const recurrences = duration.recurrences ?? [];
    // A route has a date but no hour, so a closure for part of each day only warns.
    const isPartTime =
      recurrences.length > 0 && recurrences.every(({ startTime, allDay }) => startTime && !allDay);
    const effect = isPartTime ? 'caution' : maxWeightKg ? 'load_limit' : (EFFECTS.get(subtype) ?? 'caution');
    return {
      id: event.id,
      effect,
      maxWeightKg,
      authority: event.source?.provided_by,
      roadName: [...new Set(event.road_summary?.road_name.split(' / '))].join(' / ') || null,
      note: composeNote(
        ...[event.event_subtype || event.event_type, impact.impact_subtype || impact.impact_type].filter(
          (text) => text !== 'N/A',
        ),
        ...recurrences.map(({ description }) => description),
        event.description,
        event.information,
      ),
      startsAt: duration.start,
      endsAt: duration.end,
      updatedAt: event.last_updated,
      headingDeg: parseHeadingDeg(impact.direction),
      isLaneClosure: effect === 'caution' && /lane/.test(subtype) && event.event_type !== 'Flooding',
      isInCity: event.road_summary?.district === 'Metropolitan',
      // The polygon of an area alert is where people are notified, not what is closed.
      polygons: [],
    };
  });
