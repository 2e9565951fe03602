import type { RouteStop } from '../api/routing';
import type { SearchResult } from '../api/search';
import { createStop } from '../routing/plan';

export function createStopFromResult(result: SearchResult): RouteStop {
  const { id, name, group, kind, town } = result;
  if (group === 'pois') return createStop('poi', result, name, id);
  if (kind === 'waypoint') return createStop('waypoint', result, name, id);
  if (kind === 'address' || kind === 'street')
    return createStop('address', result, town ? `${name}, ${town}` : name);
  return createStop(group === 'towns' ? 'town' : 'place', result, name);
}
