import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@saltbush/core/geo/distance';
import type { Rgb } from '../raster/draw-tile';
import { type HeightSampler, SRTM_SAMPLES_PER_DEGREE } from '../terrain/build-terrain';

/** Ascending values, each with its colour. */
type ColorRamp = { value: number; color: Rgb }[];

interface Ground {
  heightM: number;
  /** Rise over run. */
  eastGradient: number;
  northGradient: number;
}

const HEIGHT_RAMP: ColorRamp = [
  { value: 0, color: [244, 236, 214] },
  { value: 250, color: [232, 220, 180] },
  { value: 450, color: [214, 184, 134] },
  { value: 700, color: [186, 130, 92] },
  { value: 1200, color: [160, 112, 112] },
];

/** By slope in degrees. */
const SLOPE_RAMP: ColorRamp = [
  { value: 0, color: [236, 243, 232] },
  { value: 4, color: [190, 222, 180] },
  { value: 10, color: [246, 222, 110] },
  { value: 18, color: [236, 140, 64] },
  { value: 28, color: [186, 48, 56] },
  { value: 90, color: [70, 20, 80] },
];

/** The cosine of the latitude of the central Flinders Ranges. */
const LONGITUDE_SCALE = 0.85;

export function measureGround(sampleHeight: HeightSampler, lon: number, lat: number): Ground {
  const stepDeg = 1 / SRTM_SAMPLES_PER_DEGREE;
  const stepM = stepDeg * METRES_PER_DEGREE;
  const heightM = sampleHeight(lon, lat);
  return {
    heightM,
    eastGradient: (sampleHeight(lon + stepDeg, lat) - heightM) / (stepM * LONGITUDE_SCALE),
    northGradient: (sampleHeight(lon, lat + stepDeg) - heightM) / stepM,
  };
}

function sampleRamp(ramp: ColorRamp, value: number, brightness: number): Rgb {
  let index = 1;
  while (index < ramp.length - 1 && ramp[index]!.value < value) index++;
  const lower = ramp[index - 1]!;
  const upper = ramp[index]!;
  const fraction = (value - lower.value) / (upper.value - lower.value);
  return lower.color.map(
    (level, channel) => (level + (upper.color[channel]! - level) * fraction) * brightness,
  ) as Rgb;
}

/** From -1 facing away from a north-western light to 1 facing it. */
function getIllumination({ eastGradient, northGradient }: Ground): number {
  const facing = 2.5 * (eastGradient - northGradient);
  return facing / (1 + Math.abs(facing));
}

export function getReliefColor(ground: Ground): Rgb {
  return sampleRamp(HEIGHT_RAMP, ground.heightM, 0.98 + 0.6 * getIllumination(ground));
}

export function getSlopeColor(ground: Ground): Rgb {
  const slopeDeg =
    Math.atan(Math.sqrt(ground.eastGradient ** 2 + ground.northGradient ** 2)) / RADIANS_PER_DEGREE;
  return sampleRamp(SLOPE_RAMP, slopeDeg, 1 + 0.12 * getIllumination(ground));
}
