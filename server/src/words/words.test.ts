import { createHash } from 'node:crypto';
import { measureDistanceM, offsetPoint } from '@saltbush/core/geo/distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeWords, encodeWords, WORD_LIST } from './codec';

const HAWKER = { lat: -31.8886, lon: 138.4206 };
const pointArbitrary = fc.record({
  lat: fc.double({ min: -44, max: -9, noNaN: true }),
  lon: fc.double({ min: 112, max: 154, noNaN: true }),
});

test('keeps the word list and the encoding fixed, because a change moves every address', () => {
  expect(
    createHash('sha256')
      .update(`${WORD_LIST.join('\n')}\n`)
      .digest('hex'),
  ).toBe('8b7ff4d68547781829ead16a733117fe373fd3b5dd3af6c7d4cc460fea296079');
  expect(encodeWords(HAWKER)).toBe('lantern.quick.bulb');
  expect(encodeWords({ lat: -12.1888, lon: 96.8293 })).toBe('myriad.electrify.glint');
});

test('lists no word together with its plural', () => {
  const words = new Set(WORD_LIST);
  expect(words.size).toBe(WORD_LIST.length);
  expect(
    WORD_LIST.filter((word) =>
      [`${word}s`, `${word}es`, word.replace(/y$|$/, 'ies')].some((plural) => words.has(plural)),
    ),
  ).toEqual([]);
});

test('decodes every address to within 2.3 m, in the same cell', () => {
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      const threeWords = encodeWords(point);
      const decoded = decodeWords(threeWords.split('.')).point;
      expect(measureDistanceM(point, decoded)).toBeLessThan(2.3);
      expect(encodeWords(decoded)).toBe(threeWords);
    }),
    {
      seed: 1,
      numRuns: 2000,
      examples: [
        [{ lat: -44, lon: 112 }],
        [{ lat: -9, lon: 154 }],
        [{ lat: -29.04, lon: 167.95 }],
        [{ lat: -31.55, lon: 159.08 }],
        [{ lat: -10.45, lon: 105.69 }],
      ],
    },
  );
});

test('maps no two word triples to one cell', () => {
  const wordArbitrary = fc.nat(WORD_LIST.length - 1).map((index) => WORD_LIST[index]);
  fc.assert(
    fc.property(fc.tuple(wordArbitrary, wordArbitrary, wordArbitrary), (words) => {
      const { point, errorMessage } = decodeWords(words);
      expect(point ? encodeWords(point) : errorMessage).toContain(words.join('.'));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('gives neighbouring cells unrelated words', () => {
  const addresses = Array.from({ length: 100 }, (_value, index) =>
    encodeWords(offsetPoint(offsetPoint(HAWKER, (index % 10) * 3.1, 90), Math.floor(index / 10) * 3.1, 0)),
  );
  expect(new Set(addresses).size).toBe(100);
  expect(new Set(addresses.flatMap((address) => address.split('.'))).size).toBeGreaterThan(285);
});
