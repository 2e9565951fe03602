import { expect, test } from 'vitest';
import { z } from 'zod';
import { createEnumWithFallback, parseKnownValues } from './unknown-values';

const codeSchema = z.enum(['ford', 'gate']);
const kindSchema = createEnumWithFallback(['town', 'point'], 'point');

test.each([
  ['its fallback', kindSchema, 'point'],
  ['its default', codeSchema.default('gate'), 'gate'],
  ['undefined', codeSchema.optional(), undefined],
  ['null', codeSchema.nullable(), null],
])('reads an unknown value as %s', (_title, schema, expected) => {
  expect(parseKnownValues(z.object({ value: schema }), { value: 'fire' }).data).toEqual({ value: expected });
  expect(schema.safeParse('fire').success).toBe(false);
});

test.each([
  ['enum value', z.object({ code: codeSchema })],
  [
    'discriminator',
    z.discriminatedUnion(
      'code',
      codeSchema.options.map((code) => z.object({ code: z.literal(code) })),
    ),
  ],
])('skips only the innermost list items with an unknown %s', (_title, itemSchema) => {
  const createRoutes = (...codes) => [{ warnings: codes.map((code) => ({ code })) }];
  const schema = z.array(z.object({ warnings: z.array(itemSchema) }));
  expect(parseKnownValues(schema, createRoutes('fire', 'ford', 'flood', 'dust', 'gate')).data).toEqual(
    createRoutes('ford', 'gate'),
  );
});

test('fails for a required unknown value outside a list, and for a wrong type inside one', () => {
  expect(parseKnownValues(z.object({ code: codeSchema }), { code: 'fire' }).success).toBe(false);
  expect(parseKnownValues(z.array(z.number()), [1, 'two']).success).toBe(false);
});
