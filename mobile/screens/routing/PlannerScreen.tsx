import { LIMITS } from '@saltbush/core/api/limits';
import { type RouteStop, STOP_LIMIT_MESSAGE } from '@saltbush/core/api/routing';
import { createStop } from '@saltbush/core/routing/plan';
import { replaceStop, type StopSlots } from '@saltbush/core/routing/stop-list';
import { type ReactElement, useRef, useState } from 'react';
import type { SheetHandle } from '../../components/ui/Sheet';
import { SheetHost } from '../../components/ui/SheetHost';
import { playHaptic } from '../../lib/feedback/haptics';
import { useScreenBackHandler } from '../../lib/navigation/use-back-handler';
import { findPressedStop } from '../../lib/routing/pressed-stop';
import { usePlanner } from '../../lib/routing/use-planner';
import { useRuntime } from '../../lib/runtime/context';
import type { MapPress } from '../../lib/services/map-renderer';
import { HomePicker } from '../profile/HomePicker';
import { MapStopMenu } from './MapStopMenu';
import { PlannerMap } from './PlannerMap';
import { PlannerSheet } from './PlannerSheet';
import { StopPicker } from './StopPicker';
import { usePlannerView } from './use-planner-view';

/** The stop whose place is being chosen, and by which means. */
interface StopPrompt {
  stopIndex: number;
  mode: 'search' | 'home' | 'map';
}

function getPromptTitle(stopIndex: number, stopCount: number): string {
  if (stopIndex === 0) return 'Choose a start';
  if (stopIndex === stopCount - 1) return 'Choose a destination';
  return stopIndex === stopCount ? 'Add a stop' : `Change stop ${stopIndex + 1}`;
}

export function PlannerScreen(): ReactElement | null {
  const runtime = useRuntime();
  const planner = usePlanner();
  const view = usePlannerView(planner);
  const { stops } = planner.options;
  const sheetRef = useRef<SheetHandle>(null);
  const [prompt, setPrompt] = useState<StopPrompt | null>(null);
  const [pressedStop, setPressedStop] = useState<RouteStop | null>(null);
  useScreenBackHandler(prompt?.mode === 'map' ? closeMapPrompt : undefined);

  function openPrompt(stopIndex: number): void {
    if (stopIndex < LIMITS.routeStopCount) setPrompt({ stopIndex, mode: 'search' });
    else runtime.feedback.showToast({ message: STOP_LIMIT_MESSAGE, tone: 'error' });
  }

  function closeMapPrompt(): void {
    setPrompt(null);
    sheetRef.current?.moveTo('half');
  }

  function setStop(stopIndex: number, stop: RouteStop): void {
    planner.updateOptions((options) => ({ stops: replaceStop(options.stops, stopIndex, stop) }));
  }

  function updateStopsFromMap(computeStops: (current: StopSlots) => StopSlots): void {
    view.holdCamera(computeStops(stops));
    // `stops` lacks an edit that is still being stored, so the change applies to the stored draft.
    planner.updateOptions((options) => ({ stops: computeStops(options.stops) }));
  }

  function handleMapStop(stop: RouteStop): void {
    playHaptic('selection');
    if (prompt?.mode !== 'map') return setPressedStop(stop);
    updateStopsFromMap((current) => replaceStop(current, prompt.stopIndex, stop));
    closeMapPrompt();
  }

  async function handleMapPress(press: MapPress): Promise<void> {
    const stop = await findPressedStop(runtime, press);
    if (stop || prompt?.mode === 'map') handleMapStop(stop ?? createStop('point', press.point));
  }

  if (!planner.isLoaded) return null;
  return (
    <SheetHost isTab>
      <PlannerMap
        plan={planner.plan}
        stops={stops}
        view={view}
        notice={
          prompt?.mode === 'map'
            ? {
                tone: 'accent',
                icon: 'hand-left-outline',
                message: `Tap the map to place stop ${prompt.stopIndex + 1}`,
                action: { label: 'Cancel', onPress: closeMapPrompt },
              }
            : null
        }
        onShowWholePlan={view.showWholePlan}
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
          onChange={updateStopsFromMap}
          onClose={() => setPressedStop(null)}
        />
      )}
    </SheetHost>
  );
}
