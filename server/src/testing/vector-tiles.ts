import { pointToTile } from '@mapbox/tilebelt';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

export function getTileUrl(tilesetId, [lon, lat], zoom) {
  const [x, y] = pointToTile(lon, lat, zoom);
  return `/tiles/${tilesetId}/${zoom}/${x}/${y}`;
}

/** The features of one layer of the tile at `url`; none when the tile or the layer is absent. */
export async function fetchTileFeatures(server, url, layerName) {
  const response = await server.sendRequest('GET', url);
  if (response.statusCode >= 300) throw new Error(`${url} returned status ${response.statusCode}`);
  const layer = new VectorTile(new PbfReader(response.rawPayload)).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_value, index) => layer.feature(index));
}
