import { isCamp, type ItemAhead, type ServiceAhead } from '@saltbush/core/following/ahead';
import { estimateArrival } from '@saltbush/core/following/progress';
import type { LocalClock } from '@saltbush/core/format/local-clock';
import { getDaylight } from '@saltbush/core/geo/daylight';
import { listApplicableFilters } from '@saltbush/core/pois/filters';
import { CAMP_KINDS } from '@saltbush/core/pois/kinds';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFollowing } from '../../lib/following/queries';
import { useAhead } from '../../lib/following/use-ahead';
import { useLocalClock } from '../../lib/following/use-local-clock';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { describeError } from '../../lib/feedback/errors';
import { useClock } from '../../lib/runtime/use-clock';
import { usePoiFilters } from '../../lib/search/poi-filters';
import { SPACING } from '../../lib/theme/tokens';
import { FilterChips } from '../search/FilterChips';
import { Button } from '../ui/Button';
import { HorizontalList } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SkeletonRows } from '../ui/Skeleton';
import { AheadRow } from './AheadRow';
import { ARRIVAL_CLOCK_INTERVAL_MS } from './guidance-metrics';

/** From this long before sunset, the dialog opens on camps. */
const CAMP_SEARCH_LEAD_MS = 5 * 3_600_000;
const PAGE_ROW_COUNT = 20;
const AFTER_DARK_ROW_COUNT = 3;
const VIEW_OPTIONS = [
  { value: 'next', label: 'Coming up' },
  { value: 'camps', label: 'Camps' },
] as const;

interface ListProps {
  nowMs: number;
  clock: LocalClock;
  onOpenPoi: (poiId: string) => void;
}

function AheadRows({
  items,
  initialRowCount = PAGE_ROW_COUNT,
  nowMs,
  clock,
  onOpenPoi,
}: ListProps & { items: ItemAhead[]; initialRowCount?: number }): ReactElement {
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <>
      <View style={styles.rows}>
        {items.slice(0, rowCount).map((item, index) => {
          const poiId = 'service' in item ? item.service.poiId : undefined;
          return (
            <AheadRow
              key={index}
              item={item}
              nowMs={nowMs}
              clock={clock}
              onPress={poiId ? () => onOpenPoi(poiId) : undefined}
            />
          );
        })}
      </View>
      {items.length > rowCount && (
        <Button label="Show more" onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)} />
      )}
    </>
  );
}

function CampSections({ camps, ...props }: ListProps & { camps: ServiceAhead[] }): ReactElement {
  const { nowMs } = props;
  const daylightCamps = camps.filter(({ service, durationS }) => {
    const arrival = estimateArrival(service, durationS, nowMs);
    return !arrival || arrival.timeMs <= (getDaylight(service, nowMs)?.sunsetMs ?? Infinity);
  });
  const isTimed = camps.every(({ durationS }) => durationS !== null);
  const darkCamps = camps.filter((camp) => !daylightCamps.includes(camp));
  return (
    <>
      {daylightCamps.length > 0 ? (
        <Section title={isTimed ? 'Before dark' : 'Nearest first'}>
          <AheadRows items={daylightCamps} {...props} />
        </Section>
      ) : (
        <Notice tone="warning" icon="moon-outline" message="No known camp is within reach before dark." />
      )}
      {darkCamps.length > 0 && (
        <Section title="After dark">
          <AheadRows items={darkCamps} initialRowCount={AFTER_DARK_ROW_COUNT} {...props} />
        </Section>
      )}
    </>
  );
}

export function AheadDialog({ onClose }: { onClose: () => void }): ReactElement {
  const router = useRouter();
  const nowMs = useClock(ARRIVAL_CLOCK_INTERVAL_MS);
  const { fix } = useCurrentLocation();
  const clock = useLocalClock(fix);
  const { route } = useFollowing();
  const { services, nextItems, isPending, error } = useAhead();
  const filterControls = usePoiFilters('', () => undefined);
  const sunsetMs = fix && getDaylight(fix, nowMs)?.sunsetMs;
  const [view, setView] = useState<'next' | 'camps'>(
    sunsetMs && sunsetMs - nowMs < CAMP_SEARCH_LEAD_MS ? 'camps' : 'next',
  );
  function openPoi(poiId: string): void {
    onClose();
    router.push(`/pois/${poiId}`);
  }
  const listProps = { nowMs, clock, onOpenPoi: openPoi };

  function renderList(): ReactElement {
    if (isPending && (view === 'camps' || nextItems.length === 0)) return <SkeletonRows />;
    if (view === 'camps')
      return <CampSections camps={services.filter(({ service }) => isCamp(service))} {...listProps} />;
    if (nextItems.length > 0) return <AheadRows items={nextItems} {...listProps} />;
    return (
      <Notice message="Nothing is known ahead. With no signal, places come from your downloaded maps." />
    );
  }
  return (
    <Dialog
      title="Ahead"
      subtitle={[
        route ? 'Along your route' : 'In a straight line',
        sunsetMs && `Sunset here ${clock.formatTime(sunsetMs)}`,
        clock.zoneLabel,
      ]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
    >
      <SegmentedControl label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'camps' && (
        <HorizontalList>
          <FilterChips filters={listApplicableFilters(CAMP_KINDS)} controls={filterControls} />
        </HorizontalList>
      )}
      {error && <Notice tone="error" message={describeError(error)} />}
      {renderList()}
    </Dialog>
  );
}

// The rows have their own horizontal padding, and long names need the width.
const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
