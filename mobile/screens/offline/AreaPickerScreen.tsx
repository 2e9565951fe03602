import type { Bbox } from '@saltbush/core/api/common';
import { MAX_REGION_CELL_COUNT } from '@saltbush/core/api/offline';
import { containsPoint } from '@saltbush/core/geo/bbox';
import { createCellSelectionOverlay } from '@saltbush/core/map-style/coverage-overlays';
import {
  CELL_ZOOM,
  getCellsBbox,
  getCellsCenter,
  getTileRange,
  listCellsInRange,
  type TileRange,
} from '@saltbush/core/offline/cells';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { TravelMap } from '../../components/layers/TravelMap';
import { NamedAreaDialog } from '../../components/offline/NamedAreaDialog';
import { SelectionBox } from '../../components/offline/SelectionBox';
import { SheetHost } from '../../components/ui/SheetHost';
import type { CameraTarget } from '../../lib/map/camera';
import { getMainMapStore } from '../../lib/map/main-map-store';
import { useMainCamera } from '../../lib/map/use-main-camera';
import { usePositionOverlay } from '../../lib/map/use-position-overlay';
import { getChosenAreaStore } from '../../lib/offline/chosen-area';
import { useDownloadDraft } from '../../lib/offline/use-download-draft';
import { useRuntime } from '../../lib/runtime/context';
import type { Viewport } from '../../lib/services/map-renderer';
import { SIZES, SPACING } from '../../lib/theme/tokens';
import { AreaPickerToolbar } from './AreaPickerToolbar';
import { DownloadSheet } from './DownloadSheet';

/** The initial box is then about 130 km wide on a phone. */
const INITIAL_ZOOM = 7;
const TOOLBAR_HEIGHT = SPACING.md + SIZES.target;

/** The Map tab's view, or `productBbox` when that view lies outside it. Fixed at the first render in which it is available. */
function useInitialTarget(productBbox: Bbox | undefined): CameraTarget | null {
  const { center } = getMainMapStore(useRuntime()).getState();
  // The Map tab has no target once the traveller has panned it.
  const mainTarget = useMainCamera().cameraTarget ?? (center && { center });
  const cameraTarget =
    productBbox && !(center && containsPoint(productBbox, center)) ? { bbox: productBbox } : mainTarget;
  const [target, setTarget] = useState<CameraTarget | null>(null);
  if (!target && cameraTarget) {
    setTarget(
      'center' in cameraTarget
        ? { center: cameraTarget.center, zoom: INITIAL_ZOOM }
        : { ...cameraTarget, maxZoom: INITIAL_ZOOM },
    );
  }
  return target;
}

export function AreaPickerScreen(): ReactElement {
  const { area, product, selectArea } = useStore(getChosenAreaStore(useRuntime()));
  const topInset = useSafeAreaInsets().top + TOOLBAR_HEIGHT;
  const initialTarget = useInitialTarget(product?.raster?.bbox);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [boxRange, setBoxRange] = useState<TileRange | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [hasLeftArea, setHasLeftArea] = useState(false);

  const handleBoxChange = useCallback((bbox: Bbox) => {
    const range = getTileRange(bbox, CELL_ZOOM);
    setBoxRange((current) => (shallow(current, range) ? current : range));
  }, []);
  const cells = useMemo(() => area?.cells ?? (boxRange ? listCellsInRange(boxRange) : []), [area, boxRange]);
  const cellOverlay = useMemo(
    () => createCellSelectionOverlay(cells.length > MAX_REGION_CELL_COUNT ? [] : cells),
    [cells],
  );
  const areaTarget = useMemo(() => area && { bbox: getCellsBbox(area.cells) ?? area.bbox }, [area]);
  const draft = useDownloadDraft(cells, area, product?.id);

  function switchToBox(): void {
    setHasLeftArea(true);
    selectArea(null);
  }

  return (
    <SheetHost>
      <TravelMap
        accessibilityLabel="Map of the area to download"
        cameraTarget={areaTarget ?? (hasLeftArea ? null : initialTarget)}
        overlays={[cellOverlay, usePositionOverlay()]}
        insets={{ top: topInset }}
        onViewportChange={setViewport}
      />
      {!area && viewport && (
        <SelectionBox
          camera={viewport}
          topInset={topInset}
          isInvalid={draft.validationMessage !== null}
          onChange={handleBoxChange}
        />
      )}
      <AreaPickerToolbar
        draft={draft}
        onSearch={() => setIsSearching(true)}
        onDrawBox={area ? switchToBox : undefined}
      />
      <DownloadSheet draft={draft} isDrawing={!area} />
      {isSearching && (
        <NamedAreaDialog
          near={getCellsCenter(cells)}
          onClose={() => setIsSearching(false)}
          onSelect={(selectedArea) => {
            selectArea(selectedArea);
            setIsSearching(false);
          }}
        />
      )}
    </SheetHost>
  );
}
