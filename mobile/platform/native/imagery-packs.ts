import Mapbox from '@rnmapbox/maps';
import type { ImageryPacks } from '../../lib/services/imagery-packs';
import { initializeMapbox } from './mapbox-setup';

/** A style whose only source is mapbox://mapbox.satellite. */
const SATELLITE_STYLE_URL = 'mapbox://styles/mapbox/satellite-v9';

export function createImageryPacks(): ImageryPacks {
  return {
    async createPack({ name, bbox: [west, south, east, north], minZoom, maxZoom, onProgress, onError }) {
      await initializeMapbox();
      await Mapbox.offlineManager.createPack(
        {
          name,
          styleURL: SATELLITE_STYLE_URL,
          bounds: [
            [east, north],
            [west, south],
          ],
          minZoom,
          maxZoom,
        },
        (_pack, status) =>
          onProgress({
            // The native modules send a string, although the declared type is number.
            isComplete: String(status.state) === 'complete',
            completedCount: status.completedResourceCount,
            requiredCount: status.requiredResourceCount,
            sizeBytes: status.completedResourceSize ?? 0,
          }),
        (_pack, error) => onError(error.message),
      );
    },
    async listPackNames() {
      await initializeMapbox();
      return (await Mapbox.offlineManager.getPacks()).map(({ name }) => name);
    },
    async deletePack(name) {
      await initializeMapbox();
      Mapbox.offlineManager.unsubscribe(name);
      await Mapbox.offlineManager.deletePack(name);
    },
  };
}
