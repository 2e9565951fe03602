import type { Position } from '@saltbush/core/api/common';
import { AUSTRALIA_BBOX, computeBbox } from '@saltbush/core/geo/bbox';
import { toPosition } from '@saltbush/core/geo/distance';
import type { StopSlots } from '@saltbush/core/routing/stop-list';
import { useMemo, useState } from 'react';
import type { CameraTarget } from '../../lib/map/camera';
import { hashPlanOptions } from '../../lib/routing/draft';
import type { Planner } from '../../lib/routing/use-planner';

const FOCUS_MAX_ZOOM = 13;
/** With one stop, the map shows the region in which to choose the other. */
const SINGLE_STOP_ZOOM = 7;
/** Keeps a stop's pin clear of the buttons down each side of the map. */
const SIDE_MARGIN_PX = 84;
const NO_POSITIONS: Position[] = [];

export interface PlannerView {
  cameraTarget: CameraTarget | null;
  /** The highlighted road, or a single marked position. */
  focusedPositions: Position[];
}

interface PlannerViewControl extends PlannerView {
  focusPositions: (positions: Position[]) => void;
  showWholePlan: () => void;
  /** Keeps the camera unchanged when the stops become `stops`, for a stop that was placed on the map. */
  freezeCamera: (stops: StopSlots) => void;
}

export function createFocusTarget(positions: readonly Position[], maxZoom = FOCUS_MAX_ZOOM): CameraTarget {
  return { bbox: computeBbox(positions) ?? AUSTRALIA_BBOX, maxZoom };
}

/** The map shows the whole plan, unless the traveller chose another view since the options last changed. */
export function usePlannerView({ options, plan }: Planner): PlannerViewControl {
  const [chosenView, setChosenView] = useState<(PlannerView & { optionsHash: string }) | null>(null);
  const stops = plan?.stops ?? options.stops;
  const coordinates = plan?.route?.geometry.coordinates ?? NO_POSITIONS;
  const overview = useMemo(() => {
    const positions = [...stops.flatMap((stop) => (stop ? [toPosition(stop)] : [])), ...coordinates];
    const maxZoom = positions.length === 1 ? SINGLE_STOP_ZOOM : FOCUS_MAX_ZOOM;
    return { ...createFocusTarget(positions, maxZoom), sideMarginPx: SIDE_MARGIN_PX };
  }, [stops, coordinates]);

  const optionsHash = hashPlanOptions(options);
  const [previousHash, setPreviousHash] = useState(optionsHash);
  if (previousHash !== optionsHash) {
    setPreviousHash(optionsHash);
    if (chosenView?.optionsHash !== optionsHash) setChosenView(null);
  }

  return {
    ...(chosenView ?? { cameraTarget: overview, focusedPositions: NO_POSITIONS }),
    focusPositions: (positions) =>
      setChosenView({ optionsHash, cameraTarget: createFocusTarget(positions), focusedPositions: positions }),
    showWholePlan: () =>
      setChosenView({ optionsHash, cameraTarget: { ...overview }, focusedPositions: NO_POSITIONS }),
    freezeCamera: (nextStops) =>
      setChosenView({
        optionsHash: hashPlanOptions({ ...options, stops: nextStops }),
        cameraTarget: null,
        focusedPositions: NO_POSITIONS,
      }),
  };
}
