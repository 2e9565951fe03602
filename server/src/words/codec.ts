import { readFileSync } from 'node:fs';
import type { LatLon } from '@saltbush/core/api/common';
import type { DecodedWords } from '@saltbush/core/api/words';
import { findCellCenter, findCellIndex } from './grid';

export const WORD_LIST = readFileSync(new URL('word-list.txt', import.meta.url), 'utf8')
  .trim()
  .split(/\s+/);
const WORD_INDEXES = new Map(WORD_LIST.map((word, index) => [word, index]));
const BASE = WORD_LIST.length;
const ROUND_COUNT = 9;

/** A cell index in base BASE, least significant digit first. */
type Digits = [number, number, number];

function hashDigits(first: number, second: number, round: number): number {
  let hash = (first * BASE + second) * ROUND_COUNT + round + 1;
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) % BASE;
}

/** A Feistel network: one-to-one for any hash, and it gives neighbouring cells unrelated digits. */
function scrambleDigits([first, second, third]: Digits): Digits {
  for (let round = 0; round < ROUND_COUNT; round++) {
    [first, second, third] = [second, third, (first + hashDigits(second, third, round)) % BASE];
  }
  return [first, second, third];
}

function unscrambleDigits([first, second, third]: Digits): Digits {
  for (let round = ROUND_COUNT - 1; round >= 0; round--) {
    [first, second, third] = [(third + BASE - hashDigits(first, second, round)) % BASE, first, second];
  }
  return [first, second, third];
}

/** The address of the cell that holds `point`, as "word.word.word", or null outside Australia. */
export function encodeWords(point: LatLon): string | null {
  const cellIndex = findCellIndex(point);
  if (cellIndex === null) return null;
  const digits: Digits = [
    cellIndex % BASE,
    Math.floor(cellIndex / BASE) % BASE,
    Math.floor(cellIndex / BASE ** 2),
  ];
  return scrambleDigits(digits)
    .map((digit) => WORD_LIST[digit])
    .join('.');
}

/** Decodes three lower-case words. An unknown word is never corrected, because a similar address is a distant place. */
export function decodeWords(words: readonly string[]): DecodedWords {
  const unknownWords = words.filter((word) => !WORD_INDEXES.has(word));
  if (unknownWords.length > 0) {
    const names = unknownWords.map((word) => `“${word}”`).join(' and ');
    return {
      errorMessage: `${names} ${unknownWords.length === 1 ? 'is not a Saltbush word' : 'are not Saltbush words'}. Check the spelling.`,
    };
  }
  const [first, second, third] = unscrambleDigits(words.map((word) => WORD_INDEXES.get(word)) as Digits);
  const point = findCellCenter(first + second * BASE + third * BASE ** 2);
  return point
    ? { point }
    : { errorMessage: `No place has the address “${words.join('.')}”. Check the words and their order.` };
}
