import { createRouter } from '@saltbush/core/routing/engine/router';
import { readGraphFile } from '../graph-files';

/** A router on the graph files of `map`, without conditions or services unless `overrides` supplies them. */
export function createMapRouter(map, overrides, maxCacheBytes) {
  return createRouter(
    {
      hasBackbone: true,
      readGraphFile: (id) => readGraphFile(map, id),
      listConditions: async () => [],
      listServices: async () => [],
      ...overrides,
    },
    maxCacheBytes,
  );
}
