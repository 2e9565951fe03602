import path from 'node:path';
import type { RouteProfile } from '@saltbush/core/api/routing';
import type * as Valhalla from '@valhallajs/valhallajs';
import type { MapStorage } from '../map-data/versions';
// The output of `valhalla build_config`, which needs Python, without its paths and sockets.
import defaults from './valhalla-defaults.json' with { type: 'json' };

const UNLIMITED_DISTANCE_M = 30_000_000;
/** A road from which this many junctions can be reached, in both directions, is not a one-way dead end. */
export const REACHABLE_NODE_COUNT = 500;

/** Resolves to the package, or to the reason that its binary does not load on this host. */
export async function loadValhalla(): Promise<typeof Valhalla | { unavailableReason: string }> {
  try {
    return await import('@valhallajs/valhallajs');
  } catch (error) {
    return {
      unavailableReason: `Routing is disabled: @valhallajs/valhallajs needs Linux x64 or arm64 with glibc 2.28 or later, or macOS arm64 (${String(error)})`,
    };
  }
}

export function getGraphPath(map: MapStorage, profile: RouteProfile): string {
  return path.join(map.directory, 'routing', `${profile}.tar`);
}

export function createBuilderConfig(tileDirectory: string): object {
  return {
    logging: { type: 'std_out', color: false },
    mjolnir: { ...defaults.mjolnir, tile_dir: tileDirectory },
  };
}

export function createActorConfig(graphPath: string): object {
  const limits = defaults.service_limits;
  return {
    ...defaults,
    logging: { type: '' },
    // An archive is memory-mapped once, whereas a tile directory is cached by every thread.
    mjolnir: { ...defaults.mjolnir, tile_extract: graphPath },
    loki: { ...defaults.loki, use_connectivity: false },
    thor: { ...defaults.thor, clear_reserved_memory: true },
    // An outback road can run for many kilometres between vertices.
    meili: {
      ...defaults.meili,
      default: { ...defaults.meili.default, breakage_distance: UNLIMITED_DISTANCE_M },
    },
    service_limits: {
      ...limits,
      auto: { ...limits.auto, max_distance: UNLIMITED_DISTANCE_M },
      trace: { ...limits.trace, max_distance: UNLIMITED_DISTANCE_M, max_shape: 2_000_000 },
      max_distance_disable_hierarchy_culling: UNLIMITED_DISTANCE_M,
      max_exclude_locations: 200_000,
      max_reachability: REACHABLE_NODE_COUNT,
    },
  };
}
