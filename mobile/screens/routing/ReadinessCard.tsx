import type { Position } from '@saltbush/core/api/common';
import { formatAge } from '@saltbush/core/format/dates';
import { formatCount, formatDistance, formatInteger } from '@saltbush/core/format/units';
import { exceedsFuelRange, findLongestFuelGap, listFuelStops } from '@saltbush/core/routing/fuel';
import type { Plan } from '@saltbush/core/routing/plan';
import { joinNames } from '@saltbush/core/routing/warning-text';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { RouteCoverageCard } from '../../components/offline/RouteCoverage';
import { VehicleDetailsDialog } from '../../components/profile/VehicleDetailsDialog';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { RowGroup } from '../../components/ui/Card';
import { POI_CATEGORY_ICONS } from '../../components/ui/IconTile';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useConditionStatus, useUpdateConditions } from '../../lib/conditions/queries';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { useBackboneStatus } from '../../lib/offline/backbone';
import { useRouteCoverage } from '../../lib/offline/use-route-coverage';
import { useProfile } from '../../lib/profile/use-profile';
import { useHasRouteRoads } from '../../lib/routing/queries';
import { useOpenPlanner } from '../../lib/routing/use-open-planner';
import { useClosureNotices, useVehicleNotices } from '../../lib/routing/use-route-conditions';
import { useClock } from '../../lib/runtime/use-clock';
import type { Setting } from '../../lib/settings/settings';
import { useSetting } from '../../lib/settings/use-setting';
import type { StoredTrip } from '../../lib/trips/repository';

const CLOCK_INTERVAL_MS = 60_000;
const MAX_CONDITIONS_AGE_MS = 12 * 3_600_000;

/** By trip id, the roads whose permits the traveller has. */
const PERMITS_SETTING: Setting<Record<string, string[]>> = {
  key: 'arrangedPermits',
  scope: 'account',
  schema: z.record(z.string(), z.array(z.string())),
  defaultValue: {},
};

interface RowProps {
  trip: StoredTrip;
  plan: Plan;
}

function CheckRow({
  isReady,
  remedy,
  icon,
  tone = 'warning',
  ...props
}: ListRowProps & { isReady: boolean; remedy: string }): ReactElement {
  return (
    <ListRow
      {...props}
      icon={isReady ? 'checkmark-circle-outline' : icon}
      tone={isReady ? 'success' : tone}
      trailing={
        isReady ? undefined : (
          <Text variant="smallStrong" color="accentText">
            {remedy}
          </Text>
        )
      }
    />
  );
}

function RoadsRow({ plan }: { plan: Plan }): ReactElement {
  const openTab = useOpenTab();
  const hasBackbone = useBackboneStatus()?.isInstalled;
  const isReady = useHasRouteRoads(plan);
  return (
    <CheckRow
      isReady={isReady}
      icon={{ material: 'road-variant' }}
      title={
        isReady ? 'Roads on this device' : hasBackbone ? 'Some local roads missing' : 'Roads not downloaded'
      }
      subtitle={isReady ? 'You can reroute without signal.' : 'Update your maps to reroute without signal.'}
      remedy="Get"
      onPress={() => openTab('/offline')}
    />
  );
}

function ConditionsRow({ trip, plan }: RowProps): ReactElement {
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const { editTripPlan } = useOpenPlanner();
  const status = useConditionStatus();
  const updatedAt = status?.updatedAt;
  const closureCount = useClosureNotices(plan).length;
  const { mutate: updateConditions } = useUpdateConditions();
  return (
    <CheckRow
      isReady={closureCount === 0 && nowMs - Date.parse(updatedAt ?? '') < MAX_CONDITIONS_AGE_MS}
      icon="warning-outline"
      title={closureCount > 0 ? formatCount(closureCount, 'new closure') : 'Track conditions'}
      subtitle={updatedAt ? `Updated ${formatAge(updatedAt, nowMs)}.` : status && 'Not downloaded yet.'}
      remedy={closureCount > 0 ? 'Replan' : 'Update'}
      onPress={() => (closureCount > 0 ? editTripPlan(trip.id) : updateConditions())}
    />
  );
}

function VehicleRow({ trip, plan }: RowProps): ReactElement | null {
  const { editTripPlan } = useOpenPlanner();
  const [notice] = useVehicleNotices(plan);
  if (!notice) return null;
  return (
    <CheckRow
      isReady={false}
      icon="car-outline"
      tone="error"
      title={notice.title}
      remedy="Replan"
      onPress={() => editTripPlan(trip.id)}
    />
  );
}

function FuelRow({ trip, plan: { stops, route } }: RowProps): ReactElement {
  const { profile } = useProfile();
  const { editTripPlan } = useOpenPlanner();
  const [isEditingRange, setIsEditingRange] = useState(false);
  const common = { icon: POI_CATEGORY_ICONS.fuel, remedy: 'Replan', onPress: () => editTripPlan(trip.id) };
  if (!route)
    return (
      <CheckRow
        {...common}
        isReady={false}
        title="Fuel and permits not checked"
        subtitle="The plan isn’t routed yet."
      />
    );
  const { fuelRangeKm } = profile;
  const gap = findLongestFuelGap(stops, route, profile.fuelType);
  const isTooLong = exceedsFuelRange(gap, fuelRangeKm);
  const range = `your ${formatInteger(fuelRangeKm ?? 0)} km range`;
  const verdict = isTooLong
    ? `Beyond ${range}.`
    : `${formatCount(listFuelStops(stops, route, profile).length, 'fill-up')} with ${range}.`;
  return (
    <>
      <CheckRow
        {...common}
        {...(!isTooLong && { remedy: 'Set range', onPress: () => setIsEditingRange(true) })}
        isReady={fuelRangeKm !== null && !isTooLong}
        tone={isTooLong ? 'error' : 'warning'}
        title={`Longest without fuel: ${formatDistance(gap.distanceM).replace(' ', '\u00A0')}`}
        subtitle={fuelRangeKm === null ? 'Your range isn’t set.' : verdict}
      />
      {isEditingRange && <VehicleDetailsDialog onClose={() => setIsEditingRange(false)} />}
    </>
  );
}

function PermitsRow({ trip, plan }: RowProps): ReactElement {
  const { editTripPlan } = useOpenPlanner();
  const { value: permits, updateValue } = useSetting(PERMITS_SETTING);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const warning = plan.route?.warnings.find(({ code }) => code === 'permit_required');
  if (!warning)
    return <CheckRow isReady remedy="" title="No permits mapped" subtitle="Parks may still need a pass." />;
  const roadNames = [
    ...new Set(warning.roads?.map(({ name }) => name ?? 'unnamed roads') ?? ['part of the route']),
  ];
  const isReady = roadNames.every((name) => permits[trip.id]?.includes(name));
  return (
    <>
      <CheckRow
        isReady={isReady}
        icon="document-text-outline"
        title={isReady ? 'Permits arranged' : 'Permits to arrange'}
        subtitle={`For ${joinNames(roadNames)}.`}
        remedy="Sort out"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title="Permits"
          actions={[
            {
              title: isReady ? 'I still need them' : 'I have them',
              icon: isReady ? 'close-circle-outline' : 'checkmark-circle-outline',
              onPress: () => updateValue((current) => ({ ...current, [trip.id]: isReady ? [] : roadNames })),
            },
            {
              title: 'Route around them',
              icon: 'git-branch-outline',
              onPress: () =>
                editTripPlan(trip.id, ({ avoid }) => ({
                  avoid: [...new Set([...avoid, 'permit' as const])],
                })),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

/** A checklist for offline travel. Each row opens the action that resolves it. */
export function ReadinessCard({
  trip,
  plan,
  lines,
  onShare,
}: RowProps & { lines: Position[][]; onShare: () => void }): ReactElement {
  // The download of the maps includes their roads.
  const hasMaps = useRouteCoverage(lines)?.percentage === 100;
  const isShared = trip.shareToken !== null;
  return (
    <Section title="Ready to go?">
      <RowGroup>
        <RouteCoverageCard isEmbedded name={trip.name} lines={lines} />
        {hasMaps && <RoadsRow plan={plan} />}
        <ConditionsRow trip={trip} plan={plan} />
        <VehicleRow trip={trip} plan={plan} />
        <FuelRow trip={trip} plan={plan} />
        {plan.route && <PermitsRow trip={trip} plan={plan} />}
        <CheckRow
          isReady={isShared}
          icon="people-outline"
          title={isShared ? 'Your plan has a link' : 'Nobody has your plan'}
          subtitle={isShared ? 'Check that someone at home has it.' : 'Leave it with someone at home.'}
          remedy="Send"
          onPress={onShare}
        />
      </RowGroup>
    </Section>
  );
}
