import { randomUUID } from 'node:crypto';
import { offsetPoint } from '@saltbush/core/geo/distance';
import { createPlanOptions, createStop, encodePlan } from '@saltbush/core/routing/plan';
import { encodePoints } from '@saltbush/core/sync/point-codec';

export const HAWKER = { lat: -31.8886, lon: 138.4206 };
export const MONDAY = '2026-07-06T00:00:00.000Z';
export const TUESDAY = '2026-07-07T00:00:00.000Z';
export const WEDNESDAY = '2026-07-08T00:00:00.000Z';

const NEW_RECORD = { updatedAt: MONDAY, deleted: false, baseRevision: null };

export function createTripWrite(fields = {}) {
  return { ...NEW_RECORD, id: randomUUID(), name: 'Flinders loop', notes: '', state: 'planned', ...fields };
}

export function createWaypointWrite(fields = {}) {
  const defaults = { tripId: null, name: 'Creek camp', note: '', threeWords: null, createdAt: MONDAY };
  return { ...NEW_RECORD, ...HAWKER, ...defaults, id: randomUUID(), ...fields };
}

export function createProfileWrite({ user }, fields = {}) {
  const defaults = { displayName: null, homeTown: null, vehicle: null, home: null, fuelRangeKm: null };
  return { ...NEW_RECORD, ...defaults, id: user.id, ...fields };
}

export function createStraightPlan(destinationLabel) {
  const stops = [
    createStop('town', HAWKER, 'Hawker'),
    createStop('town', { lat: -29.648, lon: 138.064 }, destinationLabel),
  ];
  return { ...createPlanOptions(stops), route: null };
}

export function createPlanWrite(tripId, plan, fields = {}) {
  return { ...NEW_RECORD, ...encodePlan(plan), id: tripId, tripId, ...fields };
}

/** A drive due north from HAWKER with `stepM` between points, one second apart. `t` identifies each point. */
export function createPoints(pointCount, firstIndex = 0, stepM = 20) {
  return Array.from({ length: pointCount }, (_value, offset) => {
    const index = firstIndex + offset;
    const lat = Number(offsetPoint(HAWKER, index * stepM, 0).lat.toFixed(7));
    return {
      lat,
      lon: HAWKER.lon,
      altM: 310.5,
      accuracyM: 4,
      speedMps: stepM,
      t: Date.parse(MONDAY) + index * 1000,
    };
  });
}

export function createPointBatch(tripId, points, fields = {}) {
  return {
    segmentId: randomUUID(),
    tripId,
    createdAt: MONDAY,
    firstSeq: 0,
    points: encodePoints(points),
    ...fields,
  };
}
