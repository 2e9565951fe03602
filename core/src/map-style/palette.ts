import type { ColorScheme } from './types';

const TOURING_LIGHT = {
  land: '#F6EEDA',
  foreignLand: '#E9E6DC',
  ocean: '#B9DAE6',
  water: '#A5D0E4',
  waterLine: '#62A5C8',
  saltLake: '#FAFCFB',
  nationalPark: '#D6E5BC',
  reserve: '#E5EAC8',
  parkLine: '#86A969',
  forest: 'rgba(140, 178, 104, 0.17)',
  wetland: 'rgba(110, 175, 170, 0.2)',
  sand: 'rgba(232, 190, 118, 0.26)',
  urban: '#EDDCC4',
  townPark: '#DDE7C2',
  contour: '#A87843',
  border: '#93789A',
  railway: '#8B847A',
  highway: '#D2453A',
  highwayCasing: '#87231D',
  mainRoad: '#F09A7E',
  mainRoadCasing: '#9A4334',
  minorRoad: '#FFFFFF',
  minorRoadCasing: '#7D7163',
  streetCasing: '#B3A591',
  unsealed: '#A4620A',
  fourWheelDrive: '#33281F',
  trackCasing: '#FFF9E9',
  privateTrack: '#A1968A',
  path: '#9B2F6E',
  label: '#241E19',
  mutedLabel: '#6B5F52',
  trackLabel: '#6E3F05',
  regionLabel: '#806A85',
  landformLabel: '#74491F',
  waterLabel: '#246690',
  parkLabel: '#35632C',
  halo: 'rgba(251, 246, 233, 0.92)',
};

export type MapPalette = typeof TOURING_LIGHT;

const TOURING_DARK: MapPalette = {
  land: '#262420',
  foreignLand: '#1D1E1E',
  ocean: '#0F1D28',
  water: '#18384D',
  waterLine: '#3D7598',
  saltLake: '#363B3C',
  nationalPark: '#243323',
  reserve: '#262D21',
  parkLine: '#4C6E45',
  forest: 'rgba(76, 122, 66, 0.13)',
  wetland: 'rgba(60, 120, 120, 0.18)',
  sand: 'rgba(150, 110, 55, 0.14)',
  urban: '#332E29',
  townPark: '#283425',
  contour: '#9A7A52',
  border: '#8C7896',
  railway: '#77736C',
  highway: '#DD6A5B',
  highwayCasing: '#1A0F0D',
  mainRoad: '#BE8372',
  mainRoadCasing: '#1A0F0D',
  minorRoad: '#ABA59A',
  minorRoadCasing: '#141311',
  streetCasing: '#1B1A17',
  unsealed: '#E3A63F',
  fourWheelDrive: '#EBE0CB',
  trackCasing: '#171512',
  privateTrack: '#756E64',
  path: '#E58FC2',
  label: '#F2ECE0',
  mutedLabel: '#BDB4A5',
  trackLabel: '#EFC67E',
  regionLabel: '#AE9BB6',
  landformLabel: '#D6B488',
  waterLabel: '#84BADB',
  parkLabel: '#9CC78D',
  halo: 'rgba(22, 21, 18, 0.9)',
};

export const TOURING_PALETTES: Record<ColorScheme, MapPalette> = { light: TOURING_LIGHT, dark: TOURING_DARK };

/** Land cover is translucent or absent, so that the elevation tint shows through. */
export const EXPLORER_PALETTES: Record<ColorScheme, MapPalette> = {
  light: {
    ...TOURING_LIGHT,
    land: '#DCE8C8',
    ocean: '#A3CDE3',
    nationalPark: 'rgba(70, 140, 70, 0.08)',
    reserve: 'rgba(70, 140, 70, 0.05)',
    parkLine: '#4E8A4A',
    forest: 'rgba(70, 140, 70, 0.07)',
    urban: 'rgba(140, 125, 120, 0.2)',
    contour: '#855628',
    unsealed: '#8C4F00',
    privateTrack: '#85796C',
    halo: 'rgba(250, 249, 238, 0.9)',
  },
  dark: {
    ...TOURING_DARK,
    land: '#222C24',
    nationalPark: 'rgba(90, 160, 90, 0.06)',
    reserve: 'rgba(90, 160, 90, 0.04)',
    forest: 'rgba(90, 160, 90, 0.04)',
    urban: 'rgba(170, 160, 150, 0.12)',
    contour: '#A8875C',
    waterLine: '#4C8FB8',
    privateTrack: '#8F877B',
  },
};

/** Imagery is dark in either colour scheme, so roads and labels over it are bright. */
export const IMAGERY_PALETTE: MapPalette = {
  ...TOURING_DARK,
  border: '#E8DDF0',
  highway: '#FF8A73',
  mainRoad: '#FFC2AD',
  minorRoad: '#F0ECE4',
  unsealed: '#FFC94D',
  fourWheelDrive: '#FFFFFF',
  privateTrack: '#BDB7AD',
  label: '#FFFFFF',
  mutedLabel: '#EDE8DE',
  trackLabel: '#FFE3A3',
  regionLabel: '#F1E9F6',
  landformLabel: '#FBE4C0',
  waterLabel: '#C4E6FA',
  parkLabel: '#CFEFC2',
};

export type Rgb = readonly [red: number, green: number, blue: number];

export const HILLSHADE_COLORS: Record<'shadow' | 'highlight', Rgb> = {
  shadow: [40, 38, 36],
  highlight: [255, 253, 251],
};

/** By ascending elevation in metres, from sea level to above Mount Kosciuszko. */
export const ELEVATION_TINTS: readonly (readonly [number, Rgb])[] = [
  [0, [206, 228, 190]],
  [250, [218, 233, 190]],
  [550, [238, 238, 192]],
  [850, [243, 225, 174]],
  [1200, [234, 201, 156]],
  [1550, [221, 186, 162]],
  [1850, [232, 218, 212]],
  [2250, [250, 248, 248]],
];
