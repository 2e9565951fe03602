import { poiCategorySchema } from '@saltbush/core/api/enums';
import { POI_CATEGORY_LABELS } from '@saltbush/core/format/labels';
import { CONDITION_COLORS, POI_CATEGORY_COLORS, SYMBOL_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { IconName } from '../ui/Icon';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
import type { MapSymbolName } from './MapSymbol';

export type LegendSymbol = MapSymbolName | { icon: IconName; color: string };

type LegendEntry = [symbol: LegendSymbol, title: string, explanation?: string];

interface LegendCategory {
  title: string;
  icon: IconName;
  entries: LegendEntry[];
  /** A note on the limits of the data behind the symbols. */
  caveat: string;
}

export const LEGEND_CATEGORIES: LegendCategory[] = [
  {
    title: 'Roads',
    icon: { material: 'road-variant' },
    entries: [
      ['highway', 'Highway'],
      ['sealed', 'Sealed through road'],
      ['minorRoad', 'Sealed local road'],
      ['throughRoad', 'Unsealed through road', 'A main or long road that leads somewhere'],
      ['unsealed', 'Unsealed road or track'],
      ['throughTrack', 'Long-distance 4WD track'],
      ['4wd', '4WD track', 'Easy or not rated. Not rated can still be hard'],
      ['mediumRating', 'Rated medium', 'Sand, mud, rock or ruts'],
      ['hardRating', 'Rated hard', 'Low range, high clearance and recovery gear'],
      [
        'privateTrack',
        'No public access',
        'Private, behind a locked gate, or no public road leads there. Tap it to see why',
      ],
      ['distance', 'Distance', 'The red figure is the road distance between dots or towns'],
    ],
    caveat: 'Surfaces, ratings and access are mapped by volunteers. Signs on the ground come first.',
  },
  {
    title: 'Land',
    icon: 'leaf-outline',
    entries: [
      ['national_park', 'National park', 'No dogs. Camp in set campgrounds, often booked'],
      ['state_forest', 'State forest', 'Dogs and bush camping are usually allowed'],
      ['aboriginal_land', 'Aboriginal land', 'A permit is often needed, even to drive through'],
      ['reserve', 'Other reserve', 'Rules vary'],
      ['water', 'Lake or river'],
      ['salt_lake', 'Salt or dry lake'],
      ['contour', 'Contours', 'Every 100 m, down to 20 m as you zoom in'],
      ['peak', 'Peak'],
    ],
    caveat: 'Rules differ between states and parks. Check with the land manager before you go.',
  },
  {
    title: 'Hazards',
    icon: 'warning-outline',
    entries: [
      [{ icon: 'lock-closed', color: SYMBOL_COLORS.restriction }, 'Locked gate or barrier'],
      [{ icon: { material: 'gate' }, color: POI_CATEGORY_COLORS.other }, 'Gate', 'Leave it as you found it'],
      [{ icon: { material: 'waves' }, color: SYMBOL_COLORS.ford }, 'Water crossing'],
      [{ icon: { material: 'check-bold' }, color: CONDITION_COLORS.open }, 'Reported open'],
      [{ icon: { material: 'alert' }, color: CONDITION_COLORS.caution }, 'Use caution'],
      [{ icon: { material: 'close-thick' }, color: CONDITION_COLORS.closed }, 'Reported closed'],
    ],
    caveat: 'A report fades after 30 days. No report doesn’t mean that a track is open.',
  },
  {
    title: 'Places',
    icon: 'location-outline',
    entries: [
      ...poiCategorySchema.options.map((category): LegendEntry => [
        { icon: POI_CATEGORY_ICONS[category], color: POI_CATEGORY_COLORS[category] },
        POI_CATEGORY_LABELS[category].plural,
      ]),
      [{ icon: { material: 'hospital' }, color: SYMBOL_COLORS.restriction }, 'Hospitals'],
    ],
    caveat: 'More places appear as you zoom in. Ring ahead for remote fuel.',
  },
  {
    title: 'Your trip',
    icon: 'navigate-outline',
    entries: [
      ['route', 'Planned route', 'Dashed where it is unsealed'],
      ['unrouted', 'Unrouted leg', 'A straight line, not a road'],
      ['recording', 'Recorded track'],
      ['highlight', 'Selected track'],
    ],
    caveat: 'Your routes and recordings show with or without signal.',
  },
];
