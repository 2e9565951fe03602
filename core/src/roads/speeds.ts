import { classifyRoad, type RoadClass } from './classify';
import type { OsmTags } from './tags';

/** A row of the `roads` table. */
export interface Road extends RoadClass {
  name: string | null;
  isUrban: boolean;
  lengthM: number;
  tags: OsmTags;
}

type SpeedTable = Partial<Record<string, number>> & { other: number };

// Average driving speeds in km/h by `highway` value, without breaks.
const RURAL_SEALED_KMH: SpeedTable = {
  motorway: 100,
  trunk: 95,
  primary: 90,
  secondary: 85,
  tertiary: 75,
  unclassified: 60,
  track: 30,
  service: 20,
  other: 45,
};
const URBAN_SEALED_KMH: SpeedTable = {
  motorway: 90,
  trunk: 70,
  primary: 60,
  secondary: 52,
  tertiary: 45,
  residential: 30,
  living_street: 15,
  track: 15,
  service: 15,
  other: 40,
};
const UNSEALED_KMH: SpeedTable = {
  trunk: 65,
  primary: 65,
  secondary: 65,
  tertiary: 60,
  unclassified: 50,
  service: 20,
  other: 30,
};
const FOUR_WHEEL_DRIVE_KMH = { gradedEasy: 45, graded: 35, track: 20, hard: 17 };
const CORRUGATED_KMH = 45;
const FERRY_KMH = 15;
/** The fraction of a posted limit that traffic averages. */
const LIMIT_FRACTION = { rural: 0.95, urban: 0.85 };
const MIN_SPEED_KMH = 5;
const MAIN_HIGHWAYS = ['trunk', 'primary', 'secondary', 'tertiary'];

function estimateFerrySpeedKmh({ tags, lengthM }: Road): number {
  // OSM writes a duration as mm, hh:mm or hh:mm:ss.
  const [, hours = 0, minutes] = /^(?:(\d+):)?(\d+)(?::\d+)?$/.exec(tags.duration ?? '') ?? [];
  const durationH = Number(hours) + Number(minutes) / 60;
  return durationH > 0 && lengthM > 0 ? lengthM / 1000 / durationH : FERRY_KMH;
}

function estimateFourWheelDriveSpeedKmh({ highway, difficulty, tags, isUrban }: Road): number {
  if (difficulty === 'hard') return FOUR_WHEEL_DRIVE_KMH.hard;
  // Graded outback main roads often carry `4wd_only` with no other sign of a rough surface.
  const isGraded =
    MAIN_HIGHWAYS.includes(highway) &&
    classifyRoad({ ...tags, '4wd_only': 'no' }, isUrban)?.surface !== '4wd';
  if (!isGraded) return FOUR_WHEEL_DRIVE_KMH.track;
  return difficulty === 'easy' ? FOUR_WHEEL_DRIVE_KMH.gradedEasy : FOUR_WHEEL_DRIVE_KMH.graded;
}

function estimateSurfaceSpeedKmh(road: Road): number {
  if (road.surface === '4wd') return estimateFourWheelDriveSpeedKmh(road);
  const sealedTable = road.isUrban ? URBAN_SEALED_KMH : RURAL_SEALED_KMH;
  const sealedKmh = sealedTable[road.highway] ?? sealedTable.other;
  if (road.surface === 'sealed') return sealedKmh;
  const roughnessLimitKmh = road.tags.smoothness === 'bad' ? CORRUGATED_KMH : Infinity;
  return Math.min(sealedKmh, UNSEALED_KMH[road.highway] ?? UNSEALED_KMH.other, roughnessLimitKmh);
}

export function estimateSpeedKmh(road: Road): number {
  if (road.highway === 'ferry') return estimateFerrySpeedKmh(road);
  const { maxspeed = '' } = road.tags;
  const limitKmh = parseFloat(maxspeed) || Infinity;
  const trafficKmh = limitKmh * LIMIT_FRACTION[road.isUrban ? 'urban' : 'rural'];
  return Math.max(MIN_SPEED_KMH, Math.min(estimateSurfaceSpeedKmh(road), trafficKmh));
}
