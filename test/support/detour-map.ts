import { getPointCell } from '@saltbush/core/offline/cells';
import { createStop } from '@saltbush/core/routing/plan';

const SEALED = { highway: 'primary', surface: 'asphalt' };
const GRAVEL = { highway: 'unclassified', surface: 'gravel' };

export const START = createStop('point', { lat: -31.6, lon: 138 }, 'Start');
export const CAMP = createStop('poi', { lat: -31.6, lon: 138.35 }, 'Creek Camp', 'n1');
/** Two cells east of the others. */
export const ROADHOUSE = createStop('poi', { lat: -31.6, lon: 139.5 }, 'Roadhouse', 'n2');
/** The one cell that holds START and CAMP. */
export const CAMP_REGION = {
  name: 'Creek Camp',
  productId: 'touring',
  tilesetIds: ['base'],
  cells: [getPointCell(CAMP)],
};
export const CLOSED_TRACK_NAMES = ['Gorge Track', 'Outer Track'];

function createRoad(name, tags, points) {
  return { tags: { ...tags, name }, line: points.split(' ').map((point) => point.split(',').map(Number)) };
}

/** With both tracks closed, the way to CAMP leaves its cell to the north; a tall vehicle must go south. */
export const DETOUR_FEATURES = [
  createRoad('West Road', SEALED, '138,-31.6 138.1,-31.6'),
  createRoad('Gorge Track', GRAVEL, '138.1,-31.6 138.3,-31.6'),
  createRoad('East Road', SEALED, '138.3,-31.6 138.35,-31.6 138.9,-31.6 139.5,-31.6'),
  createRoad(
    'Ridge Road',
    { ...GRAVEL, maxheight: '3' },
    '138.1,-31.6 138.1,-31.3 138.2,-31.2 138.3,-31.3 138.3,-31.6',
  ),
  createRoad('Outer Track', GRAVEL, '138.1,-31.3 138.3,-31.3'),
  createRoad('Plains Road', GRAVEL, '138.1,-31.6 138.2,-32.4 138.3,-31.6'),
  { id: 1, point: [CAMP.lon, CAMP.lat + 0.0005], tags: { tourism: 'camp_site', name: CAMP.label } },
  {
    id: 2,
    point: [ROADHOUSE.lon, ROADHOUSE.lat + 0.0005],
    tags: { amenity: 'fuel', name: ROADHOUSE.label, 'fuel:diesel': 'no' },
  },
];
