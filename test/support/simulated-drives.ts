import { getCoursePoint } from '@saltbush/core/following/course';
import { createPlanCourse } from '@saltbush/core/following/create-course';
import { CourseMatcher, matcherStateSchema } from '@saltbush/core/following/matcher';
import { computeProgress } from '@saltbush/core/following/progress';
import { measureDistanceM, offsetPoint } from '@saltbush/core/geo/distance';
import { createStop } from '@saltbush/core/routing/plan';
import fc from 'fast-check';
import { expect } from 'vitest';

const SPEED_MPS = 20;
const TOLERANCE_M = 300;
/** After lost fixes or a side trip, progress must be correct again within this distance. */
const RECOVERY_DISTANCE_M = 2_000;
/** Each shape lists indexes into four distinct stops. */
const SHAPES = {
  'one way': [0, 1, 2, 3],
  loop: [0, 1, 2, 0],
  'out and back': [0, 1, 0],
  'figure eight': [0, 1, 2, 0, 3, 0],
};

function createDriveArbitrary(stops) {
  const event = fc.record({
    kind: fc.constantFrom('side trip', 'backtrack', 'lost fixes', 'restart'),
    permille: fc.integer({ min: 0, max: 950 }),
    distanceM: fc.integer({ min: 300, max: 4_000 }),
    target: fc.constantFrom(...stops),
  });
  return fc.record({
    shape: fc.constantFrom(...Object.keys(SHAPES)),
    stops: fc.shuffledSubarray(stops, { minLength: 4, maxLength: 4 }),
    stepM: fc.integer({ min: 25, max: 110 }),
    noiseM: fc.integer({ min: 0, max: 20 }),
    events: fc.array(event, { minLength: 2, maxLength: 8 }),
  });
}

async function assertDrive({ shape, stops, stepM, noiseM, events }, routeStops) {
  const course = await createPlanCourse(await routeStops(SHAPES[shape].map((index) => stops[index])));
  let state = matcherStateSchema.parse({ alongM: 0 });
  let matcher = new CourseMatcher(course, state);
  let t = 0;
  function moveTo(line, alongM) {
    t += (stepM / SPEED_MPS) * 1000;
    const point = offsetPoint(getCoursePoint(line, alongM), noiseM * Math.sin(t), t * t);
    const match = matcher.matchFix({ ...point, accuracyM: Math.max(5, noiseM), t });
    state = match.state;
    return computeProgress(course, match, point);
  }
  function driveOutAndBack(line, startM, distanceM) {
    const totalM = 2 * Math.abs(distanceM);
    for (let drivenM = 0; drivenM < totalM; drivenM += stepM) {
      const alongM = startM + Math.sign(distanceM) * Math.min(drivenM, totalM - drivenM);
      expect(moveTo(line, alongM).hasArrived).toBe(false);
    }
  }

  const pendingEvents = events.toSorted((first, second) => first.permille - second.permille);
  let recoveredM = 0;
  for (let alongM = 0; alongM < course.lengthM; alongM += stepM) {
    const { destination, offRoute, hasArrived } = moveTo(course, alongM);
    const expectedM = course.lengthM - alongM;
    const isWrong = offRoute || Math.abs(destination.distanceM - expectedM) > TOLERANCE_M;
    if (isWrong && (alongM >= recoveredM || hasArrived))
      expect.fail(`At alongM ${alongM}, expected ${expectedM} m to go and got ${destination.distanceM} m`);

    if (alongM < recoveredM || !(alongM >= (pendingEvents[0]?.permille / 1000) * course.lengthM)) continue;
    const { kind, distanceM, target } = pendingEvents.shift();
    const point = getCoursePoint(course, alongM);
    // An excursion that reaches the next stop has visited it.
    const mayReachStop =
      measureDistanceM(
        point,
        course.stops.find((stop) => stop.alongM > alongM),
      ) <
      distanceM + 500;
    if (kind === 'restart') {
      matcher = new CourseMatcher(course, matcherStateSchema.parse(JSON.parse(JSON.stringify(state))));
      continue;
    }
    if (kind === 'lost fixes') {
      // A gap covers at most one stop: a whole unobserved lap is indistinguishable from no lap.
      const limitM = course.stops.filter((stop) => stop.alongM > alongM)[1]?.alongM ?? course.lengthM;
      const lostM = Math.max(0, Math.min(10 * distanceM, limitM - alongM - 2 * RECOVERY_DISTANCE_M));
      // A gap that ends where it began is likewise indistinguishable from being parked.
      if (measureDistanceM(point, getCoursePoint(course, alongM + lostM)) < 500) continue;
      alongM += lostM;
      t += (lostM / SPEED_MPS) * 1000;
    } else if (kind === 'backtrack' && !mayReachStop)
      driveOutAndBack(course, alongM, -Math.min(alongM, distanceM));
    else if (!mayReachStop) {
      const sideTrip = await createPlanCourse(await routeStops([createStop('point', point), target]));
      driveOutAndBack(sideTrip, 0, Math.min(sideTrip.lengthM, distanceM));
    }
    recoveredM = alongM + RECOVERY_DISTANCE_M;
  }
  expect(moveTo(course, course.lengthM).hasArrived).toBe(true);
}

/** Drives seeded tours of `stops`, which `routeStops` turns into plans, and checks the remaining distance at every fix. */
export function assertSimulatedDrives(stops, routeStops, numRuns) {
  return fc.assert(
    fc.asyncProperty(createDriveArbitrary(stops), (drive) => assertDrive(drive, routeStops)),
    { seed: 1, numRuns, endOnFailure: true },
  );
}
