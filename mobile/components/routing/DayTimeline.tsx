import type { Position } from '@saltbush/core/api/common';
import type { RouteStop } from '@saltbush/core/api/routing';
import { formatDistance } from '@saltbush/core/format/units';
import type { Plan } from '@saltbush/core/routing/plan';
import { getStopRole, listDayLines, listPlanDays, type PlanDay } from '@saltbush/core/routing/plan-days';
import { describeTotals } from '@saltbush/core/routing/plan-text';
import { isCampMissing } from '@saltbush/core/routing/split-days';
import { formatDayLabel } from '@saltbush/core/trips/format';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../../lib/theme/tokens';
import { TripThumbnail } from '../trips/TripThumbnail';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PagedRows } from './PagedRows';

const FIRST_PAGE_DAY_COUNT = 14;
const TENT_ICON: IconName = { material: 'tent' };

export function getDayTitle({ ordinal, date }: PlanDay): string {
  return date ? formatDayLabel({ ordinal, date }) : `Day ${ordinal}`;
}

export function describeDay(day: PlanDay): string {
  if (day.isRestDay) return 'Rest day';
  return day.hasUnroutedLegs
    ? `At least ${formatDistance(day.distanceM)} · not fully routed`
    : describeTotals(day);
}

/** "Via Melrose, Quorn", or null for a day without visits. */
export function describeVisits(stops: readonly RouteStop[], day: PlanDay): string | null {
  const visits = stops
    .slice(day.startStopIndex + 1, day.endStopIndex)
    .filter((stop) => getStopRole(stop) === 'visit');
  return visits.length > 0 ? `Via ${visits.map((stop) => stop.label).join(', ')}` : null;
}

export function DayFact({
  icon,
  text,
  color = 'textSecondary',
}: {
  icon: IconName;
  text: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={18} color={color} />
      <Text variant={color === 'textSecondary' ? 'small' : 'smallStrong'} color={color} style={styles.fill}>
        {text}
      </Text>
    </Row>
  );
}

export interface DayTimelineProps {
  plan: Pick<Plan, 'stops' | 'route' | 'departureDate'>;
  onSelect: (line: Position[]) => void;
  onSwapCamp?: (stopIndex: number) => void;
  /** More `DayFact`s, above the day's camp. */
  renderFacts?: (day: PlanDay, days: readonly PlanDay[]) => ReactNode;
}

/** A plan by day. It reads nothing from the device, so a shared trip can show it. */
export function DayTimeline({ plan, onSelect, onSwapCamp, renderFacts }: DayTimelineProps): ReactElement {
  const { stops, route, departureDate } = plan;
  const days = useMemo(() => listPlanDays({ stops, route, departureDate }), [stops, route, departureDate]);
  const linesByDay = useMemo(
    () => listDayLines({ stops, route }, days).map((line) => [line]),
    [stops, route, days],
  );

  function renderDay(day: PlanDay, index: number): ReactElement {
    const [end, lines] = [stops[day.endStopIndex]!, linesByDay[index]!];
    const visits = describeVisits(stops, day);
    const stopsWithNotes = stops
      .slice(index === 0 ? 0 : day.startStopIndex + 1, day.endStopIndex + 1)
      .filter((stop) => stop.note);
    const canSwap = onSwapCamp && !day.isRestDay && Boolean(end.nightCount);
    return (
      <Column key={day.ordinal} role="group" aria-label={`Day ${day.ordinal}`}>
        <Touchable onPress={() => onSelect(lines[0]!)} style={styles.day}>
          <TripThumbnail lines={lines} kind="route" emptyIcon={TENT_ICON} />
          <Column fill gap="xs">
            <Column>
              <Text variant="bodyStrong" style={canSwap && styles.besideSwap}>
                {getDayTitle(day)}
              </Text>
              <Text variant="small" color="textSecondary">
                {describeDay(day)}
              </Text>
            </Column>
            {visits && <DayFact icon="location-outline" text={visits} />}
            {!day.isRestDay && renderFacts?.(day, days)}
            <DayFact
              icon={end.nightCount ? TENT_ICON : 'flag-outline'}
              text={end.label}
              color={isCampMissing(end) ? 'warning' : 'text'}
            />
            {stopsWithNotes.map((stop, noteIndex) => (
              <DayFact
                key={noteIndex}
                icon="document-text-outline"
                text={`${stop === end ? '' : `${stop.label}: `}${stop.note}`}
              />
            ))}
          </Column>
        </Touchable>
        {canSwap && (
          <Touchable style={styles.swap} onPress={() => onSwapCamp(day.endStopIndex)}>
            <Text variant="smallStrong" color="accentText" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
              {end.kind === 'poi' ? 'Swap camp' : 'Find camp'}
            </Text>
          </Touchable>
        )}
      </Column>
    );
  }

  return (
    <PagedRows items={days} itemsLabel="days" firstPageSize={FIRST_PAGE_DAY_COUNT} renderRow={renderDay} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  day: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  swap: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: SIZES.target,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  besideSwap: { paddingRight: 88 },
});
