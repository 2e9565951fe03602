import type { Route } from '@saltbush/core/api/routing';
import { DAY_MS, formatAge } from '@saltbush/core/format/dates';
import type { ReactElement } from 'react';
import { useClock } from '../../lib/runtime/use-clock';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { Notice } from '../ui/Notice';

const CLOCK_INTERVAL_MS = 60_000;
const OUTDATED_AFTER_MS = 3 * DAY_MS;

/** A notice that `route` was calculated on downloaded roads, with the age of its closure data. */
export function DeviceRouteNotice({
  route,
  onRefresh,
}: {
  route: Route | null;
  onRefresh: () => void;
}): ReactElement | null {
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const { isOnline } = useConnectivity();
  if (!route?.deviceData) return null;
  const { closuresUpdatedAt } = route.deviceData;
  const isOutdated = !closuresUpdatedAt || nowMs - Date.parse(closuresUpdatedAt) > OUTDATED_AFTER_MS;
  const sentences = [
    closuresUpdatedAt
      ? `Closures updated ${formatAge(closuresUpdatedAt, nowMs)}.`
      : 'Closures aren’t downloaded.',
    route.legs.some((leg) => leg.isUnrouted) && 'Legs beyond your downloads are straight lines.',
  ];
  return (
    <Notice
      tone={isOutdated ? 'warning' : 'neutral'}
      icon="phone-portrait-outline"
      title="Routed on downloaded roads"
      message={sentences.filter(Boolean).join(' ')}
      action={isOnline ? { label: 'Refresh', onPress: onRefresh } : undefined}
    />
  );
}
