import type { Position } from '@saltbush/core/api/common';
import { CONDITION_NOTE_LENGTH, type RoadCondition } from '@saltbush/core/api/conditions';
import { toPlainText } from '@saltbush/core/trip-files/parse-values';
import { truncateText } from '@saltbush/core/trips/names';
import { z } from 'zod';

const COMPASS_POINTS = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];

export interface EventGeometry {
  points: Position[];
  lines: Position[][];
  polygons: Position[][][];
}

/** The fields that a reader parses from one feature's properties. Times are ISO 8601. */
export interface EventFields
  extends
    Pick<RoadCondition, 'effect' | 'maxWeightKg' | 'roadName' | 'note' | 'startsAt' | 'endsAt'>,
    Partial<EventGeometry> {
  /** The publisher's id, where the feature's own is missing or changes between downloads. */
  id?: string;
  /** Where it differs from the source, as a council's does. */
  authority?: string;
  updatedAt?: string;
  /** The compass bearing of the only direction affected. */
  headingDeg?: number;
  /** Only some lanes are affected, which does not matter in a city. */
  isLaneClosure?: boolean;
  /** The publisher places it in a metropolitan region. */
  isInCity?: boolean;
}

/** An event in its publisher's geometry. `id` is unique within its source. */
export type OfficialEvent = EventFields & EventGeometry & { id: string };

/** Parses the `properties` of one feature. Null skips the feature. */
export type EventReader = z.ZodType<EventFields | null>;

/** One line of plain text; empty for a missing value. */
export function cleanText(text: string | null | undefined): string {
  return toPlainText(text ?? '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export const feedTextSchema = z.string().nullish().transform(cleanText);

/** Epoch milliseconds or an ISO 8601 time with an offset, as ISO 8601 in UTC. Feeds write 0 or -1 for none. */
export const feedTimeSchema = z
  .union([z.number().max(Date.UTC(9999, 11, 32)), z.iso.datetime({ offset: true }), z.literal('')])
  .nullish()
  .transform((time) => {
    const date = new Date(time || 0);
    return date.getTime() > 0 && date.getUTCFullYear() < 9999 ? date.toISOString() : undefined;
  });

export const feedIdSchema = z.union([z.string(), z.number()]).transform(String);

/** Joins the distinct, non-empty `sentences`. */
export function composeNote(...sentences: (string | false | undefined)[]): string {
  const punctuated = sentences.flatMap((text) => (text ? text.replace(/(?<![.!?])$/, '.') : []));
  return truncateText([...new Set(punctuated)].join(' '), CONDITION_NOTE_LENGTH);
}

/** The bearing of "Northbound" or "South East Bound". Undefined for any other text, which affects both directions. */
export function parseHeadingDeg(direction: string): number | undefined {
  const index = COMPASS_POINTS.indexOf(direction.toLowerCase().replace(/[\s-]|bound$/g, ''));
  return index < 0 ? undefined : index * 45;
}
