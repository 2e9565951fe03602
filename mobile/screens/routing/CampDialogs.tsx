import { MAX_DAILY_DRIVING_HOURS } from '@saltbush/core/api/account';
import type { Route, RouteStop } from '@saltbush/core/api/routing';
import type { SearchResult } from '@saltbush/core/api/search';
import { formatOffset } from '@saltbush/core/format/coordinates';
import { formatCount, formatDistance, formatDuration } from '@saltbush/core/format/units';
import { FILTER_LABELS, listApplicableFilters } from '@saltbush/core/pois/filters';
import { createStop, type Plan } from '@saltbush/core/routing/plan';
import { applyNights, type ProposedNight } from '@saltbush/core/routing/split-days';
import { findStopIndex, relocateStop, type StopSlots } from '@saltbush/core/routing/stop-list';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FilterChips } from '../../components/search/FilterChips';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { HorizontalList } from '../../components/ui/Chip';
import { Dialog } from '../../components/ui/Dialog';
import { IconButton } from '../../components/ui/IconButton';
import { CategoryIcon } from '../../components/ui/IconTile';
import { Column } from '../../components/ui/Layout';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { useUpdateProfile } from '../../lib/profile/use-profile';
import { NEARBY_CAMP_RADIUS_M, useNearbyCamps, useProposedNights } from '../../lib/routing/queries';
import { useCampFilters, useDailyDrivingHours } from '../../lib/routing/use-travel-preferences';
import { useConnectivity } from '../../lib/runtime/use-connectivity';

const CAMP_FILTERS = listApplicableFilters(['campsite']);
/** An estimate made before routing is no more precise than this. */
const ESTIMATE_STEP_S = 300;

function CampFilters(): ReactElement {
  return (
    <>
      <HorizontalList>
        <FilterChips filters={CAMP_FILTERS} controls={useCampFilters()} />
      </HorizontalList>
      {!useConnectivity().isResponsive && (
        <Notice icon="cloud-offline-outline" message="Only camps in your downloaded maps are searched." />
      )}
    </>
  );
}

function CampRow({ camp, ...rowProps }: Omit<ListRowProps, 'title'> & { camp: SearchResult }): ReactElement {
  const facts = CAMP_FILTERS.filter((filter) => camp.facts?.[filter]).map((filter) => FILTER_LABELS[filter]);
  return (
    <ListRow
      title={camp.name}
      leading={<CategoryIcon category={camp.category ?? 'campsite'} />}
      {...rowProps}
    >
      {facts.length > 0 && (
        <Text variant="caption" color="textTertiary">
          {facts.join(' · ')}
        </Text>
      )}
      {camp.isUnconfirmed && (
        <Text variant="captionStrong" color="warning">
          Not confirmed for everything you need
        </Text>
      )}
    </ListRow>
  );
}

function NightRow({ night: { camp, stop, durationS } }: { night: ProposedNight }): ReactElement {
  const drive = `After about ${formatDuration(Math.round(durationS / ESTIMATE_STEP_S) * ESTIMATE_STEP_S)}`;
  return camp ? (
    <CampRow camp={camp} subtitle={drive} />
  ) : (
    <ListRow
      icon="help-circle-outline"
      tone="warning"
      title={stop.label}
      subtitle={`${drive}. The day ends on the road.`}
    />
  );
}

interface SplitProps {
  plan: Plan & { route: Route };
  onApply: (stops: RouteStop[]) => void;
  onClose: () => void;
}

export function SplitDaysDialog({ plan, onApply, onClose }: SplitProps): ReactElement {
  const [hours, setHours] = useState(useDailyDrivingHours());
  const { mutate: updateProfile } = useUpdateProfile();
  const query = useProposedNights(plan, hours);
  const nights = query.data ?? [];

  function applyProposal(): void {
    if (nights.length > 0) onApply(applyNights(plan.stops, nights));
    updateProfile({ dailyDrivingHours: hours });
    onClose();
  }

  return (
    <Dialog
      title="Split into days"
      subtitle="You can swap any camp afterwards."
      onClose={onClose}
      footer={
        <Button
          fill
          variant="filled"
          label={nights.length > 0 ? `Add ${formatCount(nights.length, 'night')}` : 'Done'}
          disabled={!query.data}
          onPress={applyProposal}
        />
      }
    >
      <Column gap="xs">
        <Stepper
          label="Hours of driving a day"
          value={hours}
          min={1}
          max={MAX_DAILY_DRIVING_HOURS}
          onStep={(step) => setHours(hours + step)}
        />
        <CampFilters />
      </Column>
      <QueryContent query={query}>
        {() =>
          nights.length > 0 ? (
            <RowGroup>
              {nights.map((night) => (
                <NightRow key={night.timeS} night={night} />
              ))}
            </RowGroup>
          ) : (
            <Notice tone="success" message={`No day is longer than ${hours} h.`} />
          )
        }
      </QueryContent>
    </Dialog>
  );
}

interface PickerProps {
  plan: Plan;
  stopIndex: number;
  onChange: (computeStops: (stops: StopSlots) => StopSlots) => void;
  onClose: () => void;
}

/** Moves an overnight stop to a camp near it. */
export function CampPickerDialog({ plan, stopIndex, onChange, onClose }: PickerProps): ReactElement {
  const router = useRouter();
  const [stop] = useState(plan.stops[stopIndex]!);
  const query = useNearbyCamps(stop, plan.avoid);
  const camps = query.data?.filter(({ id }) => id !== stop.refId) ?? [];

  function selectCamp(camp: SearchResult): void {
    onChange((stops) => {
      const index = findStopIndex(stops, stop, stopIndex);
      return index < 0 ? stops : relocateStop(stops, index, createStop('poi', camp, camp.name, camp.id));
    });
    onClose();
  }

  function openDetails({ id }: SearchResult): void {
    onClose();
    router.push(`/pois/${id}`);
  }

  return (
    <Dialog title="Camps nearby" subtitle={stop.label} onClose={onClose}>
      <CampFilters />
      <QueryContent query={query}>
        {() =>
          camps.length > 0 ? (
            <RowGroup>
              {camps.map((camp) => (
                <CampRow
                  key={camp.id}
                  camp={camp}
                  subtitle={formatOffset(stop, camp)}
                  accessory={
                    <IconButton
                      icon="information-circle-outline"
                      label={`Details of ${camp.name}`}
                      onPress={() => openDetails(camp)}
                    />
                  }
                  onPress={() => selectCamp(camp)}
                />
              ))}
            </RowGroup>
          ) : (
            <Notice
              message={`No other camp within ${formatDistance(NEARBY_CAMP_RADIUS_M)} suits your filters and vehicle.`}
            />
          )
        }
      </QueryContent>
    </Dialog>
  );
}
