import Mapbox from '@rnmapbox/maps';

let initialization: Promise<void> | undefined;

/** Must resolve before a map view mounts or a pack is created: Android throws on a blank token, even for self-hosted tiles. */
export function initializeMapbox(): Promise<void> {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!accessToken)
    return Promise.reject(new Error('EXPO_PUBLIC_MAPBOX_TOKEN must be set when the app is built'));
  initialization ??= (async () => {
    await Mapbox.setAccessToken(accessToken);
    Mapbox.setTelemetryEnabled(false);
  })();
  return initialization;
}
