import { type ReactElement, type RefObject, useState } from 'react';
import type { MapHandle } from '../../components/map/MapCanvas';
import { ZoomButtons } from '../../components/map/ZoomButtons';
import { Dialog } from '../../components/ui/Dialog';
import { IconButton } from '../../components/ui/IconButton';
import { LayerSheet } from './LayerSheet';

/** The Layers and zoom buttons of a map outside the Map tab. The parent lays them out. */
export function MapTools({ mapRef }: { mapRef: RefObject<MapHandle | null> }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="floating"
        icon="layers-outline"
        label="Layers"
        onPress={() => setIsPickerOpen(true)}
      />
      <ZoomButtons updateCamera={(computeChanges) => mapRef.current?.updateCamera(computeChanges)} />
      {isPickerOpen && <LayerSheet Panel={Dialog} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
