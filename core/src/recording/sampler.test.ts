import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDrive, createFix, createNoisyFixes, START_TIME_MS } from '../testing/gps-simulation';
import { recordBatches } from '../testing/sampling';
import { extendStatistics, getMovingSpeedMps } from '../trips/statistics';
import { normalizeFix } from './fix';

const recordFixes = (fixes) => recordBatches([fixes], START_TIME_MS);
const listTimesS = ({ samples }) => samples.map(({ t }) => (t - START_TIME_MS) / 1000);
const NOISE_MODELS = [10, 30, 60].flatMap((timeConstantS) =>
  [true, false].map((hasSpeed) => ({ timeConstantS, hasSpeed })),
);

const WALKING_SPEED_MPS = 5 / 3.6;
/** The progress along a 50 m leg that starts `startS` into a walk at 5 km/h. */
const getLegM = (timeS, startS) => Math.max(0, Math.min(50, WALKING_SPEED_MPS * (timeS - startS)));
const SQUARE_WALK = {
  durationS: 144,
  accuracyM: 20,
  getEastM: (timeS) => getLegM(timeS, 0) - getLegM(timeS, 72),
  getNorthM: (timeS) => getLegM(timeS, 36) - getLegM(timeS, 108),
};

describe.each([true, false])('exact fixes, hasSpeed %s', (hasSpeed) => {
  const model = { seed: 0, sigmaM: 0, timeConstantS: 30, hasSpeed };

  test('a walk around a 50 m square measures 200 m when accuracyM is 20', () => {
    expect(recordFixes(createNoisyFixes({ ...model, ...SQUARE_WALK })).distanceM).toBeCloseTo(200, -1.3);
  });

  test.each([5, 10, 20])(
    'walking 50 m, standing 45 s and walking 50 m measures 5 km/h when accuracyM is %i',
    (accuracyM) => {
      const getEastM = (timeS) => getLegM(timeS, 0) + getLegM(timeS, 81);
      const statistics = recordFixes(createNoisyFixes({ ...model, accuracyM, durationS: 117, getEastM }));
      expect(statistics.distanceM).toBeCloseTo(100, 0);
      expect(3.6 * getMovingSpeedMps(statistics)).toBeCloseTo(5, 0);
    },
  );
});

describe.each(NOISE_MODELS)('noise with τ $timeConstantS s, hasSpeed $hasSpeed', (model) => {
  test('12 parked hours add under 50 m, also after a drive', () => {
    for (const [seed, driveM] of [0, 600].entries()) {
      const getEastM = (timeS) => Math.min(driveM, 20 * timeS);
      const { distanceM } = recordFixes(createNoisyFixes({ ...model, seed, durationS: 43_200, getEastM }));
      expect(distanceM - driveM).toBeLessThan(50);
    }
  });

  test('12 parked hours add under 50 m when accuracyM is 10', () => {
    const getEastM = (timeS) => Math.min(600, 20 * timeS);
    const fixes = createNoisyFixes({ ...model, seed: 2, durationS: 43_200, getEastM });
    expect(recordFixes(fixes.map((fix) => ({ ...fix, accuracyM: 10 }))).distanceM - 600).toBeLessThan(50);
  });

  test('12 parked hours add under 50 m when accuracyM is 20 and σ is 10 m', () => {
    const parked = { seed: 3, durationS: 43_200, accuracyM: 20, sigmaM: 10, getEastM: () => 0 };
    expect(recordFixes(createNoisyFixes({ ...model, ...parked })).distanceM).toBeLessThan(50);
  });

  test('parking after a drive adds under 50 m for each of 40 seeds when accuracyM is 12 and σ is 8 m', () => {
    const parked = {
      durationS: 600,
      accuracyM: 12,
      sigmaM: 8,
      getEastM: (timeS) => Math.min(600, 20 * timeS),
    };
    const addedDistancesM = Array.from({ length: 40 }, (_value, seed) => {
      const { samples } = recordFixes(createNoisyFixes({ ...model, ...parked, seed }));
      // The drive's last step, from 29 s, is 20 m.
      return extendStatistics(samples.filter(({ t }) => t >= START_TIME_MS + 29_000)).distanceM - 20;
    });
    expect(Math.max(...addedDistancesM)).toBeLessThan(50);
  });

  test('the median of 41 walks around a 50 m square is within 20 m of 200 m when accuracyM is 20', () => {
    const distancesM = Array.from(
      { length: 41 },
      (_value, seed) => recordFixes(createNoisyFixes({ ...model, ...SQUARE_WALK, seed })).distanceM,
    );
    expect(Math.abs(distancesM.sort((first, second) => first - second)[20] - 200)).toBeLessThan(20);
  });

  test.each([1, 1.4].flatMap((speedMps) => [0, 40].map((stationaryS) => [speedMps, stationaryS])))(
    'a 200 m walk at %d m/s with %i s of standing at each end measures within 20 m for 190 of 200 seeds',
    (speedMps, stationaryS) => {
      const durationS = Math.ceil(200 / speedMps) + 2 * stationaryS;
      const getEastM = (timeS) => Math.min(200, Math.max(0, speedMps * (timeS - stationaryS)));
      const distances = Array.from(
        { length: 200 },
        (_value, seed) => recordFixes(createNoisyFixes({ ...model, seed, durationS, getEastM })).distanceM,
      );
      expect(distances.filter((distanceM) => Math.abs(distanceM - 200) <= 20).length).toBeGreaterThanOrEqual(
        190,
      );
    },
  );
});

test('samples every 5 s at rest and every 10 m at speed', () => {
  const parked = Array.from({ length: 16 }, (_value, timeS) => createFix(timeS));
  expect(listTimesS(recordFixes(parked))).toEqual([0, 5, 10, 15]);
  const driving = Array.from({ length: 11 }, (_value, timeS) =>
    createFix(timeS, 6 * timeS, 0, { speedMps: 6 }),
  );
  expect(listTimesS(recordFixes(driving))).toEqual([0, 2, 4, 6, 8, 10]);
});

test('keeps sampling travel at 0.6 m/s when accuracyM is 10', () => {
  const fixes = Array.from({ length: 300 }, (_value, timeS) =>
    createFix(timeS, 0.6 * timeS, 0, { accuracyM: 10 }),
  );
  const speedsMps = recordFixes(fixes)
    .samples.slice(20, -1)
    .map((sample) => sample.speedMps);
  expect(Math.min(...speedsMps)).toBeCloseTo(0.6, 1);
});

test('irregular steps without a reported speed sum to their exact distance, including the last step', () => {
  const step = fc.record({
    stepM: fc.integer({ min: 10, max: 50 }),
    intervalMs: fc.integer({ min: 200, max: 5_000 }),
  });
  fc.assert(
    fc.property(
      fc.array(step, { minLength: 4, maxLength: 30 }),
      fc.constantFrom(0, 5, 10),
      (steps, accuracyM) => {
        const offsetM = [0, 0];
        let timeS = 0;
        const fixes = [{ stepM: 0, intervalMs: 0 }, ...steps].map(({ stepM, intervalMs }, index) => {
          offsetM[index > 5 ? 1 : 0] += stepM;
          return createFix((timeS += intervalMs / 1000), ...offsetM, { accuracyM });
        });
        expect(Math.abs(recordFixes(fixes).distanceM - offsetM[0] - offsetM[1])).toBeLessThan(10);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('one 200 m step just before Stop is counted', () => {
  expect(recordFixes([createFix(0), createFix(1, 200)]).distanceM).toBeCloseTo(200, 0);
});

test('drops a fix with accuracyM above 50 or below 0', () => {
  const fixes = [5, 50.1, -1, 50, 5].map((accuracyM, index) =>
    createFix(index * 10, index * 200, 0, { accuracyM }),
  );
  expect(listTimesS(recordFixes(fixes))).toEqual([0, 30, 40]);
});

test.each([
  ['0,0 as the first fix', 0, { lat: 0, lon: 0 }],
  ['0,0 between two fixes', 3, { lat: 0, lon: 0 }],
  ['a 400 m spike', 3, createFix(3, 60, 400)],
  ['a position in another state as the last fix', 6, { lat: -20, lon: 120 }],
])('drops only %s', (_description, index, overrides) => {
  const fixes = createDrive(0, 7).map((fix, fixIndex) =>
    fixIndex === index ? { ...fix, ...overrides } : fix,
  );
  expect(listTimesS(recordFixes(fixes))).toEqual([0, 1, 2, 3, 4, 5, 6].filter((timeS) => timeS !== index));
});

test('stores duplicate, reordered and cached pre-start fixes once, in time order', () => {
  const [first, second, third, fourth] = createDrive(0, 4);
  const batches = [
    [third, createFix(-600, 9_000), first, first, second],
    [second, fourth, third],
  ];
  expect(listTimesS(recordBatches(batches, START_TIME_MS))).toEqual([0, 1, 2, 3]);
});

test('joins a jump after a short signal gap, and starts a segment after a long or impossible one', () => {
  const recordGap = (timeS, eastM) => recordFixes([...createDrive(0, 6), ...createDrive(timeS, 6, eastM)]);
  expect(recordGap(120, 3_000)).toMatchObject({
    segments: { length: 1 },
    distanceM: expect.closeTo(3_100, 0),
  });
  expect(recordGap(3_600, 80_000)).toMatchObject({
    segments: { length: 2 },
    distanceM: expect.closeTo(200, 0),
  });
  expect(recordGap(6, 80_000)).toMatchObject({ segments: { length: 2 }, distanceM: expect.closeTo(200, 0) });
});

test('records when the device clock is an hour ahead of GPS time', () => {
  const batches = createDrive(0, 13).map((fix) => [fix]);
  expect(recordBatches(batches, START_TIME_MS + 3_600_000).distanceM).toBeCloseTo(200, 0);
});

test('continues in a new segment when the clock is set back during a recording', () => {
  const batches = [...createDrive(3_600, 6, 0), ...createDrive(6, 8)].map((fix) => [fix]);
  expect(recordBatches(batches, START_TIME_MS).segments.map((samples) => samples.length)).toEqual([6, 6]);
});

test('converts an ellipsoidal height to sea level, and unknown values to null', () => {
  const canberra = {
    lat: -35.28,
    lon: 149.13,
    altM: 600,
    altitudeDatum: 'ellipsoid',
    speedMps: -1,
    headingDeg: -1,
  };
  // The geoid is about 19 m above the ellipsoid in Canberra.
  expect(normalizeFix(createFix(0, 0, 0, canberra))).toMatchObject({
    altM: expect.closeTo(581, -0.5),
    speedMps: null,
    headingDeg: null,
  });
});
