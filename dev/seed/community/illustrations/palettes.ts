export interface Palette {
  /** From the zenith to the horizon. */
  sky: readonly string[];
  light: string;
  haze: string;
  rock: string;
  shadow: string;
  ground: string;
  foliage: string;
  bark: string;
  /** The height of the sun on the canvas; null at night. */
  sunY: number | null;
}

export const PALETTES = {
  dawn: {
    sky: ['#4A6FA5', '#A9A0C4', '#F7B7A0', '#FFE3AE'],
    light: '#FFF1CF',
    haze: '#E3B0AE',
    rock: '#D9694A',
    shadow: '#46335C',
    ground: '#CE8357',
    foliage: '#5F7A62',
    bark: '#F6DFCB',
    sunY: 330,
  },
  day: {
    sky: ['#1F6FB8', '#4E9FD6', '#9CD0E6', '#EAF1DF'],
    light: '#FFFBEA',
    haze: '#A9C2DA',
    rock: '#D0693A',
    shadow: '#43344F',
    ground: '#DC9350',
    foliage: '#6B8C4F',
    bark: '#F8F0DF',
    sunY: 130,
  },
  afternoon: {
    sky: ['#1E6478', '#62A5A0', '#EBD592', '#FBB662'],
    light: '#FFF0B8',
    haze: '#E7B784',
    rock: '#D4552A',
    shadow: '#472532',
    ground: '#CF7234',
    foliage: '#6E7C3A',
    bark: '#FBE3BC',
    sunY: 260,
  },
  dusk: {
    sky: ['#252457', '#7B3A78', '#E9605A', '#FFBF5C'],
    light: '#FFDB8E',
    haze: '#DE7168',
    rock: '#8E3548',
    shadow: '#211430',
    ground: '#8A3F3A',
    foliage: '#3D3A42',
    bark: '#D99784',
    sunY: 350,
  },
  night: {
    sky: ['#060A22', '#0F1D47', '#223D73', '#4F74A0'],
    light: '#C4D8FF',
    haze: '#3A5888',
    rock: '#2C3560',
    shadow: '#070A1A',
    ground: '#2A2C4A',
    foliage: '#1B3440',
    bark: '#6F7CA0',
    sunY: null,
  },
} satisfies Record<string, Palette>;
