import type { MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';
import type { GalleryPhoto } from './gallery-photo';

const PHOTO_LAYERS: OverlayLayer[] = [
  { id: 'trip-photos', type: 'symbol', layout: { 'icon-image': 'photo', 'icon-allow-overlap': true } },
];

/** A marker at each geotagged photo. */
export function createPhotoOverlay(photos: readonly GalleryPhoto[]): MapOverlay {
  return {
    id: 'trip-photos',
    layers: PHOTO_LAYERS,
    data: {
      type: 'FeatureCollection',
      features: photos.flatMap(({ lat, lon }) =>
        typeof lat === 'number' && typeof lon === 'number'
          ? [{ type: 'Feature', properties: {}, geometry: { type: 'Point', coordinates: [lon, lat] } }]
          : [],
      ),
    },
  };
}
