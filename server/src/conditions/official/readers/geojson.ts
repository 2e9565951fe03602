import { effectSchema } from '@saltbush/core/api/conditions';
import { EFFECT_LABELS } from '@saltbush/core/conditions/condition-text';
import { z } from 'zod';
import { cleanText, composeNote, type EventReader, feedTextSchema, parseHeadingDeg } from '../event';

/** A date without a time means `timeOfDay` in AEST. */
function createTimeSchema(timeOfDay: string): z.ZodType<string | undefined> {
  const addTime = (value: unknown): unknown =>
    z.iso.date().safeParse(value).success ? `${value}T${timeOfDay}+10:00` : value || undefined;
  const timeSchema = z.iso.datetime({
    offset: true,
    error: 'expected a date such as 2027-01-31, or a time such as 2027-01-31T17:00:00+09:30',
  });
  return z
    .preprocess(addTime, timeSchema.transform((time) => new Date(time).toISOString()).optional())
    .optional();
}

const toKey = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');

/** The form for any other authority. */
export const geojsonReader: EventReader = z
  .object({
    effect: z.string().transform(cleanText),
    name: feedTextSchema,
    note: feedTextSchema,
    direction: feedTextSchema,
    maxWeightKg: z.number().min(100, 'expected kilograms, not tonnes').nullish(),
    startsAt: createTimeSchema('00:00:00'),
    endsAt: createTimeSchema('23:59:59'),
    updatedAt: createTimeSchema('00:00:00'),
  })
  .refine(({ startsAt, endsAt }) => !(startsAt && endsAt && endsAt < startsAt), 'endsAt precedes startsAt')
  .transform(({ effect: effectText, name, note, direction, maxWeightKg, ...times }) => {
    const effect = effectSchema.options.find((option) =>
      [option, EFFECT_LABELS[option]].map(toKey).includes(toKey(effectText)),
    );
    return {
      ...times,
      effect: effect ?? 'caution',
      maxWeightKg: maxWeightKg ?? undefined,
      roadName: name || null,
      note: composeNote(!effect && effectText, note),
      headingDeg: parseHeadingDeg(direction),
    };
  });
