import { expect, test } from 'vitest';
import { limitVertexCount } from './simplify';

test('limitVertexCount meets the limit and keeps both ends', () => {
  const line = Array.from({ length: 5_000 }, (_value, index) => [
    138 + index / 1_000,
    -30 + Math.sin(index / 9) / 100,
  ]);
  const [simplified] = limitVertexCount([line], 500);
  expect(simplified.length).toBeGreaterThan(150);
  expect(simplified.length).toBeLessThanOrEqual(502);
  expect([simplified[0], simplified.at(-1)]).toEqual([line[0], line.at(-1)]);
});
