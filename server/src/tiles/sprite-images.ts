import {
  CONDITION_COLORS,
  OVERLAY_COLORS,
  POI_CATEGORY_COLORS,
  SYMBOL_COLORS,
} from '@saltbush/core/map-style/marker-colors';
import { readPackageFile } from './package-files';

/** SVG content, sized in screen points. */
export interface SpriteImage {
  width: number;
  height: number;
  content: string;
}

const MAKI = '@mapbox/maki/icons';
const TEMAKI = '@rapideditor/temaki/icons';
const { ring, position, selection } = OVERLAY_COLORS;
const { ink, peak, shield, restriction, ford, mediumRating } = SYMBOL_COLORS;

/** By image name. A POI's image is `poi-<kind>`, and every category is also a kind. */
const PICTOGRAM_DISCS: Record<string, [iconId: string, color: string, sizePx?: number]> = {
  'poi-campsite': [`${MAKI}/campsite`, POI_CATEGORY_COLORS.campsite],
  'poi-caravan_park': [`${TEMAKI}/camper_trailer`, POI_CATEGORY_COLORS.caravan_park],
  'poi-dump_point': [`${TEMAKI}/camper_trailer_dump`, POI_CATEGORY_COLORS.dump_point],
  'poi-lookout': [`${TEMAKI}/binoculars`, POI_CATEGORY_COLORS.lookout],
  'poi-national_park': [`${MAKI}/park`, POI_CATEGORY_COLORS.national_park],
  'poi-fuel': [`${MAKI}/fuel`, POI_CATEGORY_COLORS.fuel],
  'poi-water': [`${MAKI}/water`, POI_CATEGORY_COLORS.water],
  'poi-other': [`${MAKI}/information`, POI_CATEGORY_COLORS.other],
  'poi-rest_area': [`${MAKI}/parking`, POI_CATEGORY_COLORS.other, 24],
  'poi-toilets': [`${MAKI}/toilet`, POI_CATEGORY_COLORS.other, 24],
  'poi-picnic_site': [`${MAKI}/picnic-site`, POI_CATEGORY_COLORS.other, 24],
  'poi-hut': [`${MAKI}/home`, POI_CATEGORY_COLORS.other, 24],
  'poi-repairs': [`${MAKI}/car-repair`, POI_CATEGORY_COLORS.other, 24],
  'poi-tyres': [`${TEMAKI}/tire`, POI_CATEGORY_COLORS.other, 24],
  'poi-groceries': [`${MAKI}/grocery`, POI_CATEGORY_COLORS.other, 24],
  'poi-gas': [`${TEMAKI}/propane_tank`, POI_CATEGORY_COLORS.other, 24],
  'poi-pub': [`${MAKI}/beer`, POI_CATEGORY_COLORS.other, 24],
  'poi-police': [`${MAKI}/police`, POI_CATEGORY_COLORS.other, 24],
  'poi-clinic': [`${MAKI}/doctor`, POI_CATEGORY_COLORS.other, 24],
  'poi-pharmacy': [`${MAKI}/pharmacy`, POI_CATEGORY_COLORS.other, 24],
  'poi-showers': [`${TEMAKI}/shower`, POI_CATEGORY_COLORS.other, 24],
  'poi-visitor_centre': [`${MAKI}/information`, POI_CATEGORY_COLORS.other, 24],
  'poi-phone': [`${MAKI}/telephone`, POI_CATEGORY_COLORS.other, 24],
  'poi-boat_ramp': [`${MAKI}/slipway`, POI_CATEGORY_COLORS.other, 24],
  'poi-airstrip': [`${MAKI}/airfield`, POI_CATEGORY_COLORS.other, 24],
  'poi-hospital': [`${MAKI}/hospital`, restriction],
  'waypoint-camp': [`${MAKI}/campsite`, selection],
  'waypoint-water': [`${MAKI}/water`, selection],
  'waypoint-fuel': [`${MAKI}/fuel`, selection],
  'waypoint-hazard': [`${MAKI}/caution`, selection],
  'waypoint-gate': [`${TEMAKI}/gate`, selection],
  'waypoint-lookout': [`${TEMAKI}/binoculars`, selection],
  gate: [`${TEMAKI}/gate`, POI_CATEGORY_COLORS.other, 18],
  locked_gate: [`${TEMAKI}/lock`, restriction, 18],
  ford: [`${TEMAKI}/water`, ford, 18],
};

/** A white-ringed disc. `symbol` is drawn in a 28 by 28 box. */
function drawDisc(color: string, symbol: string, sizePx = 28): SpriteImage {
  const content = `<g transform="scale(${sizePx / 28})">
    <circle cx="14" cy="14.5" r="13.4" fill="${ink}" opacity="0.25"/>
    <circle cx="14" cy="14" r="11.8" fill="${color}" stroke="${ring}" stroke-width="2"/>${symbol}</g>`;
  return { width: sizePx, height: sizePx, content };
}

function drawStroke(pathData: string, color: string = ring): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="2.8" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawShield(characterCount: number): SpriteImage {
  const width = 11 + 6 * characterCount;
  return {
    width,
    height: 17,
    content: `<rect x="0.5" y="0.5" width="${width - 1}" height="16" rx="3.5" fill="${shield}" stroke="${ring}"/>`,
  };
}

function drawRating(pathData: string, color: string): SpriteImage {
  const content = `<path d="${pathData}" fill="${color}" stroke="${ring}" stroke-width="1.4" stroke-linejoin="round"/>`;
  return { width: 16, height: 16, content };
}

const TOWN_DOT = `<circle cx="6" cy="6" r="4.2" fill="${ring}" stroke="${ink}" stroke-width="1.7"/>`;

const DRAWN_IMAGES: Record<string, SpriteImage> = {
  ...Object.fromEntries([1, 2, 3, 4].map((length) => [`shield-${length}`, drawShield(length)])),
  town: { width: 12, height: 12, content: TOWN_DOT },
  city: { width: 12, height: 12, content: `${TOWN_DOT}<circle cx="6" cy="6" r="1.9" fill="${ink}"/>` },
  peak: {
    width: 12,
    height: 12,
    content: `<path d="M6 1 11.3 10H0.7Z" fill="${peak}" stroke="${ring}" stroke-width="0.9" stroke-linejoin="round"/>`,
  },
  landmark: {
    width: 8,
    height: 8,
    content: `<circle cx="4" cy="4" r="2.7" fill="${peak}" stroke="${ring}" stroke-width="0.9"/>`,
  },
  'rating-medium': drawRating('M3 3h10v10H3Z', mediumRating),
  'rating-hard': drawRating('M8 0.8 15.2 8 8 15.2 0.8 8Z', ink),
  pin: {
    width: 30,
    height: 40,
    content: `<path d="M15 39C11 31 2 24 2 14.5a13 13 0 0 1 26 0C28 24 19 31 15 39Z" fill="${selection}" stroke="${ring}" stroke-width="2" stroke-linejoin="round"/>
      <circle cx="15" cy="14.5" r="4.6" fill="${ring}"/>`,
  },
  photo: drawDisc(
    ink,
    `<path d="M7 10.5h3l1.3-2h5.4l1.3 2h3V19H7Z" fill="${ring}"/><circle cx="14" cy="14.3" r="2.7" fill="${ink}"/>`,
  ),
  waypoint: drawDisc(selection, `<path d="M9.5 7.5h11l-2.5 4 2.5 4h-9V21h-2Z" fill="${ring}"/>`),
  'heading-cone': {
    width: 96,
    height: 96,
    content: `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="48" cy="48" r="48">
      <stop offset="0.15" stop-color="${position}" stop-opacity="0.65"/><stop offset="1" stop-color="${position}" stop-opacity="0"/>
      </radialGradient><path d="M48 48 22 7.7a48 48 0 0 1 52 0Z" fill="url(#fade)"/>`,
  },
  'condition-open': drawDisc(CONDITION_COLORS.open, drawStroke('M8.8 14.3l3.6 3.6 6.8-7.4')),
  'condition-closed': drawDisc(CONDITION_COLORS.closed, drawStroke('M9.7 9.7l8.6 8.6m0-8.6-8.6 8.6')),
  'condition-caution': {
    width: 30,
    height: 28,
    content: `<path d="M15 2 28.5 25.5H1.5Z" fill="${CONDITION_COLORS.caution}" stroke="${ring}" stroke-width="2" stroke-linejoin="round"/>
      ${drawStroke('M15 10.5v5.5m0 4.8v.1', ink)}`,
  },
};

export async function loadSpriteImages(): Promise<Record<string, SpriteImage>> {
  const images = { ...DRAWN_IMAGES };
  for (const [name, [iconId, color, sizePx]] of Object.entries(PICTOGRAM_DISCS)) {
    const svg = String(await readPackageFile(`${iconId}.svg`));
    const viewBox = /viewBox="[^"]*"/.exec(svg)?.[0];
    const paths = svg.replace(/<\?xml[^>]*>|<\/?svg[^>]*>/g, '');
    images[name] = drawDisc(
      color,
      `<svg x="7" y="7" width="14" height="14" ${viewBox} fill="${ring}">${paths}</svg>`,
      sizePx,
    );
  }
  return images;
}
