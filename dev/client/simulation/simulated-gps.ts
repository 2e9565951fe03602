import type { LatLon, Position } from '@saltbush/core/api/common';
import {
  measureBearingDeg,
  measureDistanceM,
  offsetPoint,
  toLatLon,
  toPosition,
} from '@saltbush/core/geo/distance';
import type { RawFix } from '@saltbush/core/recording/fix';
import type { LocationProvider } from '@saltbush/mobile/lib/services/location-provider';
import { createForegroundUpdates } from '@saltbush/mobile/platform/common/foreground-updates';
import { createStore, type StoreApi } from 'zustand/vanilla';

const HAWKER = { lat: -31.8886, lon: 138.4206 };
const TICK_INTERVAL_MS = 500;
const PARKED_FIX_INTERVAL_MS = 1_000;
const WALK_DISTANCE_M = 200;
/** `stepS` is the simulated time that passes in one tick. */
const PACES = { walking: { speedMps: 1.4, stepS: 14 }, driving: { speedMps: 22, stepS: 15 } };

interface Movement {
  pace: keyof typeof PACES;
  line: readonly Position[];
  nextIndex: number;
}

interface GpsState {
  position: LatLon;
  movement: Movement | null;
  hasFix: boolean;
  permission: 'always' | 'whileUsing' | 'approximate' | 'denied';
  /** The dev control replaces the system's Settings screen. */
  isControlOpen: boolean;
}

export interface SimulatedGps {
  store: StoreApi<GpsState>;
  locationProvider: LocationProvider;
  startWalk: () => void;
  /** Jumps to the start of `line` and drives to its end. */
  startDrive: (line: readonly Position[]) => void;
  stopMoving: () => void;
  moveTo: (position: LatLon) => void;
  setHasFix: (hasFix: boolean) => void;
  setPermission: (permission: GpsState['permission']) => void;
  setControlOpen: (isControlOpen: boolean) => void;
}

function advanceAlongLine(start: LatLon, movement: Movement): Pick<GpsState, 'position' | 'movement'> {
  const { speedMps, stepS } = PACES[movement.pace];
  let remainingM = speedMps * stepS;
  let position = start;
  for (let { nextIndex } = movement; ; nextIndex += 1) {
    const vertex = movement.line[nextIndex];
    if (!vertex) return { position, movement: null };
    const target = toLatLon(vertex);
    const distanceM = measureDistanceM(position, target);
    if (distanceM > remainingM) {
      return {
        position: offsetPoint(position, remainingM, measureBearingDeg(position, target)),
        movement: { ...movement, nextIndex },
      };
    }
    remainingM -= distanceM;
    position = target;
  }
}

/** Synthetic elevations, so that a simulated trip has an elevation profile. */
function getElevationM({ lat, lon }: LatLon): number {
  return 380 + 90 * Math.sin(lat * 23) + 35 * Math.sin(lon * 97) + 9 * Math.sin((lat + lon) * 310);
}

export function createSimulatedGps(): SimulatedGps {
  const store = createStore<GpsState>(() => ({
    position: HAWKER,
    movement: null,
    hasFix: true,
    permission: 'always',
    isControlOpen: false,
  }));
  const listeners = new Set<(fix: RawFix) => void>();
  let lastFixTimeMs = 0;
  // Fix times run ahead of the device clock while moving, so that speeds and durations are realistic.
  let timeOffsetMs = 0;

  function emitFix(speedMps: number, headingDeg: number | null): void {
    const { position, hasFix, permission } = store.getState();
    lastFixTimeMs = Date.now();
    if (!hasFix || permission === 'denied') return;
    const fix: RawFix = {
      ...position,
      accuracyM: permission === 'approximate' ? 2_000 : 5,
      altM: getElevationM(position),
      altitudeDatum: 'seaLevel',
      speedMps,
      headingDeg,
      t: lastFixTimeMs + timeOffsetMs,
    };
    for (const listener of listeners) listener(fix);
  }

  function handleTick(): void {
    const { position, movement } = store.getState();
    if (movement) {
      const { speedMps, stepS } = PACES[movement.pace];
      const next = advanceAlongLine(position, movement);
      // The last step is shorter than the others, so its duration derives from its length.
      const elapsedS = next.movement ? stepS : measureDistanceM(position, next.position) / speedMps;
      store.setState(next);
      timeOffsetMs += Math.max(0, Math.round(elapsedS * 1000) - TICK_INTERVAL_MS);
      emitFix(speedMps, measureBearingDeg(position, next.position));
    } else if (Date.now() - lastFixTimeMs >= PARKED_FIX_INTERVAL_MS) {
      emitFix(0, null);
    }
  }
  setInterval(handleTick, TICK_INTERVAL_MS);

  const watchFixes: LocationProvider['watchFixes'] = (listener) => {
    listeners.add(listener);
    emitFix(0, null);
    return () => void listeners.delete(listener);
  };

  return {
    store,
    locationProvider: {
      async getAccess() {
        const { permission } = store.getState();
        const isPrecise = permission !== 'approximate';
        return {
          permission: isPrecise ? permission : 'whileUsing',
          isPrecise,
          isServiceEnabled: true,
          canRequestAlways: false,
        };
      },
      watchAccess: (listener) =>
        store.subscribe((state, previous) => state.permission !== previous.permission && listener()),
      requestPermission: async () => undefined,
      openSettings: async () => store.setState({ isControlOpen: true }),
      watchFixes,
      recordingUpdates: createForegroundUpdates(watchFixes),
    },
    startWalk() {
      const destination = offsetPoint(store.getState().position, WALK_DISTANCE_M, 45);
      store.setState({ movement: { pace: 'walking', line: [toPosition(destination)], nextIndex: 0 } });
    },
    startDrive(line) {
      if (line[0])
        store.setState({ position: toLatLon(line[0]), movement: { pace: 'driving', line, nextIndex: 1 } });
    },
    stopMoving: () => store.setState({ movement: null }),
    moveTo: ({ lat, lon }) => store.setState({ position: { lat, lon }, movement: null }),
    setHasFix: (hasFix) => store.setState({ hasFix }),
    setPermission: (permission) => store.setState({ permission }),
    setControlOpen: (isControlOpen) => store.setState({ isControlOpen }),
  };
}
