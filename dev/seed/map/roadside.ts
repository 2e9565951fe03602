import { drawCurve } from './curves';
import { LINE_KINDS, POINT_KINDS } from './feature-kinds';
import {
  createNearestFinder,
  findCrossings,
  insertVertices,
  type SeedLine,
  type TaggedPosition,
} from './network';
import { measureKm } from './plane';
import { resolveSteps, scatterNear } from './points';
import type { SeedData } from './seed-data';
import type { SeedPoint } from './towns';

const MIN_ACCESS_ROAD_KM = 0.1;
const MAX_DRIVEWAY_KM = 0.6;
const TOWN_RADIUS_KM = 3;

/** A fuel stop and a caravan park for each town on `roads` to which the data files give none. */
export function buildTownServices(points: SeedPoint[], roads: SeedLine[]): SeedPoint[] {
  const findNearestRoad = createNearestFinder(roads);
  const towns = points.filter(
    ({ tags, position }) =>
      (tags?.place === 'town' || tags?.place === 'city' || (tags?.place === 'village' && tags.population)) &&
      measureKm(position, findNearestRoad(position).position) < MIN_ACCESS_ROAD_KM,
  );
  const services = [
    {
      suffix: 'Service Station',
      tags: POINT_KINDS.fuel,
      existing: points.filter(({ tags }) => tags?.amenity === 'fuel'),
    },
    {
      suffix: 'Caravan Park',
      tags: POINT_KINDS.caravanParks,
      existing: points.filter(({ tags }) => tags?.tourism === 'caravan_site'),
    },
  ];
  return services.flatMap(({ suffix, tags, existing }) =>
    towns
      .filter((town) => existing.every(({ position }) => measureKm(town.position, position) > TOWN_RADIUS_KM))
      .map((town) => {
        const name = `${town.name} ${suffix}`;
        return { name, tags, position: scatterNear(town.position, name) };
      }),
  );
}

/** An unnamed road from the network to each drive-in POI that is not beside it already. */
export function buildAccessRoads(data: SeedData, points: SeedPoint[], roads: SeedLine[]): SeedLine[] {
  const walkInNames = new Set(
    data.points.filter(({ kind }) => kind === 'walkInLookouts' || kind === 'huts').map(({ name }) => name),
  );
  const findNearestRoad = createNearestFinder(
    roads.filter(({ tags }) => tags.access !== 'private' && !tags.lockedGate),
  );
  const links = points
    .filter(({ name, tags }) => (tags?.tourism || tags?.amenity) && !walkInNames.has(name))
    .map(({ position }) => ({ position, junction: findNearestRoad(position) }))
    .filter(({ position, junction }) => measureKm(position, junction.position) > MIN_ACCESS_ROAD_KM);
  insertVertices(links.map(({ junction }) => junction));
  return links.map(({ position, junction }) => {
    const isDriveway = measureKm(position, junction.position) < MAX_DRIVEWAY_KM;
    const surface =
      isDriveway && junction.segments[0]?.line.tags.surface === 'asphalt' ? 'asphalt' : 'gravel';
    return {
      tags: { highway: isDriveway ? 'service' : 'unclassified', surface },
      positions: drawCurve([junction.position, position], LINE_KINDS.gravelRoads.shape),
    };
  });
}

/** Turns each `lockedGate` pseudo-tag into a gate on that road. */
export function buildGates(roads: SeedLine[]): TaggedPosition[] {
  return roads.flatMap((road) => {
    const { lockedGate, ...tags } = road.tags;
    if (!lockedGate) return [];
    road.tags = tags;
    const gates = resolveSteps([], [lockedGate]).map(createNearestFinder([road]));
    insertVertices(gates);
    return gates.map(({ position }) => ({ position, tags: { barrier: 'gate', locked: 'yes' } }));
  });
}

/** A ford wherever an unsealed road crosses a watercourse that is usually dry. */
export function buildFords(roads: SeedLine[], lines: SeedLine[]): TaggedPosition[] {
  const unsealedRoads = roads.filter(({ tags }) => tags.surface !== 'asphalt');
  const creeks = lines.filter(({ tags }) => tags.waterway && tags.intermittent);
  const fords = findCrossings([...unsealedRoads, ...creeks]).filter(
    ({ segments }) => segments.filter(({ line }) => line.tags.waterway).length === 1,
  );
  insertVertices(fords);
  return fords.map(({ position }) => ({ position, tags: { ford: 'yes' } }));
}
