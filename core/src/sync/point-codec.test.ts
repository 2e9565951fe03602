import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodePoints, encodePoints } from './point-codec';

const POINT = { lat: -25.9, lon: 139.35, altM: null, accuracyM: null, speedMps: null, t: null };
const createDecimal = (limit, scale) =>
  fc.integer({ min: -limit * scale, max: limit * scale }).map((units) => units / scale);

test('round-trips any points at wire precision, with nulls and times before 1970', () => {
  const point = fc.record({
    lat: createDecimal(90, 1e7),
    lon: createDecimal(180, 1e7),
    altM: fc.option(createDecimal(9000, 100)),
    accuracyM: fc.option(createDecimal(50, 100)),
    speedMps: fc.option(createDecimal(300, 100)),
    t: fc.option(createDecimal(2.5e14, 1)),
  });
  fc.assert(
    fc.property(fc.array(point), (points) => void expect(decodePoints(encodePoints(points))).toEqual(points)),
    { seed: 5 },
  );
});

test('encodes an altM too large for a varint as null', () => {
  expect(decodePoints(encodePoints([{ ...POINT, altM: 1e300 }]))).toEqual([POINT]);
});

test('throws on truncated data and on a lat above 90', () => {
  expect(() => decodePoints(encodePoints([POINT]).slice(0, -4))).toThrow();
  expect(() => decodePoints(encodePoints([POINT, { ...POINT, lat: 91 }]))).toThrow('Point 1 has lat 91');
});
