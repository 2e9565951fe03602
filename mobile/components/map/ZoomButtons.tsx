import type { ReactElement } from 'react';
import { MAP_ZOOM_RANGE } from '../../lib/services/map-renderer';
import { IconButton } from '../ui/IconButton';
import type { MapHandle } from './MapCanvas';

export function ZoomButtons({ updateCamera, size }: MapHandle & { size?: number }): ReactElement {
  const changeZoom = (step: number): void =>
    updateCamera(({ zoom }) => ({
      zoom: Math.min(MAP_ZOOM_RANGE.max, Math.max(MAP_ZOOM_RANGE.min, zoom + step)),
    }));
  return (
    <>
      <IconButton variant="floating" size={size} icon="add" label="Zoom in" onPress={() => changeZoom(1)} />
      <IconButton
        variant="floating"
        size={size}
        icon="remove"
        label="Zoom out"
        onPress={() => changeZoom(-1)}
      />
    </>
  );
}
