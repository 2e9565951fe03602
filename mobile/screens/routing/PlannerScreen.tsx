import type { LatLon } from '@saltbush/core/api/common';
import { LIMITS } from '@saltbush/core/api/limits';
import { type RouteStop, STOP_LIMIT_MESSAGE } from '@saltbush/core/api/routing';
import type { DragOrigin } from '@saltbush/core/map-style/types';
import { createStop } from '@saltbush/core/routing/plan';
import {
  findMinCostInsertionIndex,
  findStopIndex,
  insertStop,
  refreshStopPositions,
  relocateStop,
  renameLocationStops,
  type StopSlots,
} from '@saltbush/core/routing/stop-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { SheetHandle } from '../../components/ui/Sheet';
import { SheetHost } from '../../components/ui/SheetHost';
import { playHaptic } from '../../lib/feedback/haptics';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useScreenBackHandler } from '../../lib/navigation/use-back-handler';
import { useProfile } from '../../lib/profile/use-profile';
import { addStop } from '../../lib/routing/add-stop';
import { DRAFT_SETTING } from '../../lib/routing/draft';
import { findPressedStop } from '../../lib/routing/pressed-stop';
import { usePlanner } from '../../lib/routing/use-planner';
import { useRuntime } from '../../lib/runtime/context';
import type { MapPress } from '../../lib/services/map-renderer';
import { useSetting } from '../../lib/settings/use-setting';
import { HomePicker } from '../profile/HomePicker';
import { MapStopMenu } from './MapStopMenu';
import { PlannerMap } from './PlannerMap';
import { PlannerSheet } from './PlannerSheet';
import { StopPicker } from './StopPicker';
import { usePlannerView } from './use-planner-view';

/** The stop whose place is being chosen, or a null `stopIndex` for a new one, and by which means. */
interface StopPrompt {
  stopIndex: number | null;
  mode: 'search' | 'home' | 'map';
}

function getPromptTitle(stopIndex: number | null, stopCount: number): string {
  if (stopIndex === null) return 'Add a stop';
  if (stopIndex === 0) return 'Choose a start';
  return stopIndex === stopCount - 1 ? 'Choose a destination' : 'Change this stop';
}

/** Keeps the draft's "Current location" at the device while mounted, and renames it when there is no position. */
function LocationStopUpdater({ stops }: { stops: StopSlots }): null {
  const { updateValue } = useSetting(DRAFT_SETTING);
  const { fix, hasNoSignal, permission } = useCurrentLocation();
  const isUnavailable = !fix && (hasNoSignal || permission === 'denied');
  const movedFix = refreshStopPositions(stops, fix, null) === stops ? null : fix;
  useEffect(() => {
    if (isUnavailable) updateValue((draft) => ({ ...draft, stops: renameLocationStops(draft.stops) }));
    if (movedFix)
      updateValue((draft) => ({ ...draft, stops: refreshStopPositions(draft.stops, movedFix, null) }));
  }, [isUnavailable, movedFix, updateValue]);
  return null;
}

function useHomeStopUpdate(): void {
  const {
    value: { stops },
    updateValue,
  } = useSetting(DRAFT_SETTING);
  const { home } = useProfile().profile;
  const hasMoved = refreshStopPositions(stops, null, home) !== stops;
  useEffect(() => {
    if (hasMoved)
      updateValue((draft) => ({ ...draft, stops: refreshStopPositions(draft.stops, null, home) }));
  }, [hasMoved, home, updateValue]);
}

export function PlannerScreen(): ReactElement | null {
  const runtime = useRuntime();
  const planner = usePlanner();
  const view = usePlannerView(planner);
  const { stops } = planner.options;
  const route = planner.plan?.route;
  const isFocused = useIsFocused();
  useHomeStopUpdate();
  const sheetRef = useRef<SheetHandle>(null);
  const [prompt, setPrompt] = useState<StopPrompt | null>(null);
  const [pressedStop, setPressedStop] = useState<RouteStop | null>(null);
  const [pressedOrigin, setPressedOrigin] = useState<DragOrigin | null>(null);
  useScreenBackHandler(prompt?.mode === 'map' ? closeMapPrompt : undefined);

  function openPrompt(stopIndex: number | null): void {
    if (stopIndex !== null || stops.length < LIMITS.routeStopCount) setPrompt({ stopIndex, mode: 'search' });
    else runtime.feedback.showToast({ message: STOP_LIMIT_MESSAGE, tone: 'error' });
  }

  function closeMapPrompt(): void {
    setPrompt(null);
    sheetRef.current?.moveTo('half');
  }

  /** A pick can arrive after other edits, so the stop that it replaces is looked up again. */
  function placeStop(current: StopSlots, stopIndex: number | null, stop: RouteStop): StopSlots {
    const index = stopIndex === null ? -1 : findStopIndex(current, stops[stopIndex] ?? null, stopIndex);
    return index < 0 ? addStop(current, stop, route) : relocateStop(current, index, stop);
  }

  function setStop(stopIndex: number | null, stop: RouteStop): void {
    planner.updateOptions((options) => ({ stops: placeStop(options.stops, stopIndex, stop) }));
  }

  function updateStopsFromMap(computeStops: (current: StopSlots) => StopSlots): void {
    view.freezeCamera(computeStops(stops));
    // `stops` lacks an edit that is still being stored, so the change applies to the stored draft.
    planner.updateOptions((options) => ({ stops: computeStops(options.stops) }));
  }

  function handleMapStop(stop: RouteStop): void {
    playHaptic('selection');
    if (prompt?.mode !== 'map') return setPressedStop(stop);
    updateStopsFromMap((current) => placeStop(current, prompt.stopIndex, stop));
    closeMapPrompt();
  }

  /** Dragging from a shaping point moves it; anywhere else on the line adds one to that leg. */
  function handleLineDrop(origin: DragOrigin, point: LatLon): void {
    const stop = { ...createStop('point', point), isShapingPoint: true };
    const stopIndex = origin.features.find((feature) => feature.isShapingPoint)?.stopIndex;
    setPressedOrigin(null);
    updateStopsFromMap((current) =>
      typeof stopIndex === 'number'
        ? placeStop(current, stopIndex, stop)
        : insertStop(
            current,
            findMinCostInsertionIndex(current, origin.point, { route, maxOffsetM: Infinity }),
            stop,
          ),
    );
  }

  async function handleMapPress(press: MapPress): Promise<void> {
    setPressedOrigin(press.features.some((feature) => feature.isRouted) ? press : null);
    const stop = await findPressedStop(runtime, press);
    if (stop || prompt?.mode === 'map') handleMapStop(stop ?? createStop('point', press.point));
  }

  if (!planner.isLoaded) return null;
  return (
    <SheetHost isTab>
      {isFocused && stops.some((stop) => stop?.kind === 'location') && <LocationStopUpdater stops={stops} />}
      <PlannerMap
        plan={planner.plan}
        stops={stops}
        view={view}
        notice={
          prompt?.mode === 'map'
            ? {
                tone: 'accent',
                icon: 'hand-left-outline',
                message: 'Tap the map to place the stop',
                action: { label: 'Cancel', onPress: closeMapPrompt },
              }
            : null
        }
        onShowWholePlan={view.showWholePlan}
        lineDrag={{ pressedOrigin, onDrop: handleLineDrop }}
        onUndo={planner.undoEdit}
        onPress={(press) => void handleMapPress(press).catch(runtime.feedback.showError)}
        onLongPress={(point) => handleMapStop(createStop('point', point))}
      />
      <PlannerSheet
        ref={sheetRef}
        planner={planner}
        onChooseStop={openPrompt}
        onFocus={(positions) => {
          view.focusPositions(positions);
          sheetRef.current?.moveTo('half');
        }}
      />
      {prompt?.mode === 'search' && (
        <StopPicker
          title={getPromptTitle(prompt.stopIndex, stops.length)}
          onSelect={(stop) => setStop(prompt.stopIndex, stop)}
          onSetHome={() => setPrompt({ ...prompt, mode: 'home' })}
          onChooseOnMap={() => {
            setPrompt({ ...prompt, mode: 'map' });
            sheetRef.current?.moveTo('peek');
          }}
          onClose={() => setPrompt(null)}
        />
      )}
      {prompt?.mode === 'home' && (
        <HomePicker
          onSaved={(home) => setStop(prompt.stopIndex, createStop('home', home))}
          onClose={() => setPrompt(null)}
        />
      )}
      {pressedStop && (
        <MapStopMenu
          stop={pressedStop}
          stops={stops}
          route={route}
          onChange={updateStopsFromMap}
          onClose={() => setPressedStop(null)}
        />
      )}
    </SheetHost>
  );
}
