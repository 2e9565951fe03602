import polyline from '@mapbox/polyline';
import type { LatLon } from '../api/common';
import type { SearchResult, SearchRow } from '../api/search';
import { measureDistanceM } from '../geo/distance';

/** A single mapped house this many numbers away is a better estimate than the middle of the street. */
const MAX_NEIGHBOR_GAP = 20;
/** A straight line between houses farther apart than this may leave the road. */
const MAX_INTERPOLATION_M = 600;
/** Numbers restart along a long road, so only houses this near the named town's part of it count. */
const TOWN_RADIUS_M: Record<string, number> = { suburb: 2_000, city: 30_000 };
const DEFAULT_TOWN_RADIUS_M = 10_000;

interface House extends LatLon {
  label: string;
  number: number;
}

function findNearest<Point extends LatLon>(points: readonly Point[], origin: LatLon): Point | undefined {
  return [...points].sort(
    (first, second) => measureDistanceM(origin, first) - measureDistanceM(origin, second),
  )[0];
}

function decodeHouses({ houses }: SearchRow): House[] {
  const labels = houses?.numbers.toUpperCase().split(' ') ?? [];
  return polyline.decode(houses?.polyline ?? '').map(([lat, lon], index) => {
    const label = (labels[index] ?? '').replace(/^.*\//, '');
    return { lat, lon, label, number: parseInt(label, 10) };
  });
}

function estimatePosition(houses: readonly House[], number: number): LatLon | undefined {
  const byGap = houses
    .filter((house) => !Number.isNaN(house.number))
    .sort((first, second) => Math.abs(first.number - number) - Math.abs(second.number - number));
  const lower = byGap.find((house) => house.number <= number);
  const higher = byGap.find((house) => house.number > number);
  if (lower && higher && measureDistanceM(lower, higher) <= MAX_INTERPOLATION_M) {
    const fraction = (number - lower.number) / (higher.number - lower.number);
    const interpolateValue = (from: number, to: number): number =>
      Number((from + (to - from) * fraction).toFixed(5));
    return { lat: interpolateValue(lower.lat, higher.lat), lon: interpolateValue(lower.lon, higher.lon) };
  }
  return lower && higher
    ? byGap[0]
    : byGap.find((house) => Math.abs(house.number - number) <= MAX_NEIGHBOR_GAP);
}

/** The mapped house, else an estimate from its neighbours, else the part of `street` in `town`. */
export function locateHouse(
  street: SearchRow,
  houseNumber: string,
  town: SearchResult | undefined,
): SearchResult {
  const { sections = [] } = street;
  const center =
    (town && (sections.find((section) => section.town === town.name) ?? findNearest(sections, town))) ??
    street;
  const radiusM = town ? (TOWN_RADIUS_M[town.kind] ?? DEFAULT_TOWN_RADIUS_M) : Infinity;
  const houses = decodeHouses(street).filter((house) => measureDistanceM(center, house) <= radiusM);
  const mappedHouse = findNearest(
    houses.filter(({ label }) => label === houseNumber),
    center,
  );
  const { lat, lon } = mappedHouse ?? estimatePosition(houses, parseInt(houseNumber, 10)) ?? center;
  const isInTown = town && town.kind !== 'city' && measureDistanceM(town, { lat, lon }) <= radiusM;
  return {
    id: `address:${street.id}:${houseNumber}`,
    name: `${houseNumber} ${street.name}`,
    group: 'places',
    kind: 'address',
    lat,
    lon,
    town: isInTown ? town.name : (findNearest(sections, { lat, lon }) ?? street).town,
    state: isInTown ? town.state : street.state,
    isApproximate: !mappedHouse,
  };
}
