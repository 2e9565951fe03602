import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';

export const MARREE = { lat: -29.648, lon: 138.064 };
export const START_TIME_MS = Date.UTC(2026, 6, 1, 0);

/** A fix `timeS` after START_TIME_MS, at an offset in metres from Marree. */
export function createFix(timeS, eastM = 0, northM = 0, overrides = {}) {
  return {
    lat: MARREE.lat + northM / METRES_PER_DEGREE,
    lon: MARREE.lon + eastM / METRES_PER_DEGREE / Math.cos(MARREE.lat * RADIANS_PER_DEGREE),
    accuracyM: 5,
    altM: 50,
    altitudeDatum: 'seaLevel',
    speedMps: null,
    headingDeg: null,
    t: START_TIME_MS + Math.round(timeS * 1000),
    ...overrides,
  };
}

/** One fix a second, eastwards at 20 m/s. */
export function createDrive(startTimeS, fixCount, startEastM = startTimeS * 20) {
  return Array.from({ length: fixCount }, (_value, index) =>
    createFix(startTimeS + index, startEastM + index * 20, 0, { speedMps: 20 }),
  );
}

function createNormalGenerator(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  const nextUniform = () => ((state = (Math.imul(state, 1664525) + 1013904223) >>> 0) + 1) / (2 ** 32 + 1);
  return () => Math.sqrt(-2 * Math.log(nextUniform())) * Math.cos(2 * Math.PI * nextUniform());
}

/** 1 Hz fixes along `getEastM(timeS)` and `getNorthM(timeS)`, with Gauss-Markov error of `sigmaM` per axis. */
export function createNoisyFixes({
  seed,
  durationS,
  timeConstantS,
  hasSpeed,
  getEastM,
  getNorthM = (_timeS) => 0,
  sigmaM = 3,
  accuracyM = 5,
}) {
  const nextNormal = createNormalGenerator(seed);
  const correlation = Math.exp(-1 / timeConstantS);
  let errorsM = [sigmaM * nextNormal(), sigmaM * nextNormal()];
  return Array.from({ length: durationS + 1 }, (_value, timeS) => {
    errorsM = errorsM.map(
      (errorM) => correlation * errorM + sigmaM * Math.sqrt(1 - correlation ** 2) * nextNormal(),
    );
    const [eastM, northM] = [getEastM(timeS), getNorthM(timeS)];
    const trueSpeedMps = Math.hypot(getEastM(timeS + 1) - eastM, getNorthM(timeS + 1) - northM);
    const speedMps = hasSpeed ? Math.abs(trueSpeedMps + 0.3 * nextNormal()) : null;
    return createFix(timeS, eastM + errorsM[0], northM + errorsM[1], { speedMps, accuracyM });
  });
}
