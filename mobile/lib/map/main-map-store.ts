import type { LatLon } from '@saltbush/core/api/common';
import type { SearchResult } from '@saltbush/core/api/search';
import { createStore } from 'zustand/vanilla';
import { defineSingleton } from '../runtime/runtime';
import type { MapPress } from '../services/map-renderer';
import type { CameraTarget } from './camera';

/** In order of precedence when one tap covers several features. */
const FEATURE_KINDS = ['waypoint', 'poi', 'condition', 'track'] as const;

/** What the Map tab's sheet shows. */
export type MapSelection =
  | { kind: (typeof FEATURE_KINDS)[number]; id: string; point: LatLon }
  | { kind: 'point'; point: LatLon }
  | { kind: 'searchResult'; result: SearchResult }
  | { kind: 'layers' };

export interface MainMapState {
  selection: MapSelection | null;
  /** The latest camera target that the app requested. */
  cameraTarget: CameraTarget | null;
  /** The centre of the view; null until the map has been drawn. */
  center: LatLon | null;
  isFollowingPosition: boolean;
  isGuideBannerDismissed: boolean;
  setSelection: (selection: MapSelection | null) => void;
  /** Unlike `setSelection`, does not change the camera. */
  replaceSelection: (selection: MapSelection) => void;
  toggleLayerPicker: () => void;
  followPosition: () => void;
  /** Leaves the camera where the traveller pans it. */
  releaseCamera: () => void;
  setCenter: (center: LatLon) => void;
  /** 'position' follows the traveller. */
  showTarget: (target: CameraTarget | 'position', selection?: MapSelection) => void;
  dismissGuideBanner: () => void;
}

export const getMainMapStore = defineSingleton(() =>
  createStore<MainMapState>((setState) => ({
    selection: null,
    cameraTarget: null,
    center: null,
    isFollowingPosition: true,
    isGuideBannerDismissed: false,
    setSelection: (selection) =>
      setState(
        // Centring the point keeps it clear of the sheet that opens.
        selection && 'point' in selection
          ? { selection, cameraTarget: { center: selection.point }, isFollowingPosition: false }
          : { selection, cameraTarget: null },
      ),
    replaceSelection: (selection) => setState({ selection }),
    toggleLayerPicker: () =>
      setState(({ selection }) => ({ selection: selection?.kind === 'layers' ? null : { kind: 'layers' } })),
    followPosition: () => setState({ isFollowingPosition: true, cameraTarget: null }),
    releaseCamera: () => setState({ isFollowingPosition: false, cameraTarget: null }),
    setCenter: (center) => setState({ center }),
    showTarget(target, selection) {
      const isFollowingPosition = target === 'position';
      setState({
        selection: selection ?? null,
        cameraTarget: isFollowingPosition ? null : target,
        isFollowingPosition,
      });
    },
    dismissGuideBanner: () => setState({ isGuideBannerDismissed: true }),
  })),
);

/** Tile and overlay features are selectable through a `waypointId`, `poiId`, `conditionId` or `trackId` property. */
export function findPressedFeature({ point, features }: MapPress): MapSelection | null {
  for (const kind of FEATURE_KINDS) {
    const id = features
      .map((properties) => properties[`${kind}Id`])
      .find((value) => typeof value === 'string');
    if (id) return { kind, id, point };
  }
  return null;
}
