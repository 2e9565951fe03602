import type { LatLon } from '@saltbush/core/api/common';
import type { PoiDetails } from '@saltbush/core/api/pois';
import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { useMemo, useState } from 'react';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useProfile } from '../../lib/profile/use-profile';
import { type RouteState, useRoute } from '../../lib/routing/use-route';

type OriginKind = 'location' | 'home';

export interface PoiRoute extends RouteState {
  originKind: OriginKind;
  setOriginKind: (originKind: OriginKind) => void;
}

/** Routes from the first fix or from Home. Until there is a route, the straight leg follows the live position. */
export function usePoiRoute({ id, name, lat, lon }: PoiDetails): PoiRoute {
  const { fix, hasNoSignal, permission } = useCurrentLocation();
  const { home } = useProfile().profile;
  const [chosenKind, setOriginKind] = useState<OriginKind>();
  const liveFix = hasNoSignal ? null : fix;
  const [firstFix, setFirstFix] = useState<LatLon | null>(null);
  if (liveFix && !firstFix) setFirstFix(liveFix);

  const isFixExpected = !hasNoSignal && (permission === 'whileUsing' || permission === 'always');
  const originKind = chosenKind ?? (home && !firstFix && !isFixExpected ? 'home' : 'location');
  const origin = originKind === 'home' ? home : firstFix;
  const destination = useMemo(() => createStop('poi', { lat, lon }, name, id), [id, name, lat, lon]);
  const routeState = useRoute(
    useMemo(
      () => origin && createPlanOptions([createStop(originKind, origin), destination]),
      [originKind, origin, destination],
    ),
  );

  const routedPlan = routeState.plan;
  const movingOrigin = originKind === 'location' && !routedPlan?.route ? liveFix : null;
  const plan = useMemo(
    () =>
      routedPlan && movingOrigin
        ? { ...routedPlan, stops: [createStop('location', movingOrigin), destination] }
        : routedPlan,
    [routedPlan, movingOrigin, destination],
  );
  return { ...routeState, plan, originKind, setOriginKind };
}
