import type { SharedTrip } from '@saltbush/core/api/sharing';
import { formatZonedDateTime } from '@saltbush/core/format/dates';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import type { Plan } from '@saltbush/core/routing/plan';
import { hasNights, listPlanDays, type PlanDay } from '@saltbush/core/routing/plan-days';
import { getRoadName, groupSegments } from '@saltbush/core/routing/segments';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeDay, describeVisits, getDayTitle } from '../../components/routing/DayTimeline';
import { EmergencyCard, NoAlarmNotice } from '../../components/sharing/EmergencyCard';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { COLORS } from '../../lib/theme/colors';
import { ColorSchemeContext } from '../../lib/theme/theme';
import { SPACING } from '../../lib/theme/tokens';

const MIN_LISTED_ROAD_M = 5000;

function PrintedRow({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start" style={[styles.row, styles.ruled]}>
      <Text variant="smallStrong" style={styles.title}>
        {title}
      </Text>
      <Column fill>{children}</Column>
    </Row>
  );
}

function PrintedDay({ plan: { stops, route }, day }: { plan: Plan; day: PlanDay }): ReactElement {
  const [start, end] = [stops[day.startStopIndex]!, stops[day.endStopIndex]!];
  const segments = route?.segments.filter(
    ({ legIndex }) => legIndex >= day.startStopIndex && legIndex < day.endStopIndex,
  );
  const roadNames = new Set(
    groupSegments(segments ?? [], getRoadName).flatMap(({ key, distanceM }) =>
      distanceM >= MIN_LISTED_ROAD_M ? key : [],
    ),
  );
  const lines = [
    describeDay(day),
    describeVisits(stops, day),
    roadNames.size > 0 && `Roads: ${[...roadNames].join(', ')}`,
    !day.isRestDay && `Ends at ${formatDecimalCoordinates(end)}`,
  ];
  return (
    <PrintedRow title={hasNights(stops) ? getDayTitle(day) : 'Planned route'}>
      <Text variant="smallStrong">{day.isRestDay ? end.label : `${start.label} to ${end.label}`}</Text>
      <Text variant="small">{lines.filter(Boolean).join('\n')}</Text>
    </PrintedRow>
  );
}

interface Props {
  trip: SharedTrip;
  plan: Plan | null;
  byline: string;
  url: string;
}

/** The printable itinerary and emergency details, for an emergency contact. */
export function PrintedTrip({ trip, plan, byline, url }: Props): ReactElement {
  const { name, notes, lastPosition, emergencyDetails } = trip;
  return (
    <ColorSchemeContext value="light">
      <Column gap="md" style={styles.row}>
        <Column>
          <Text variant="display">{name}</Text>
          <Text variant="small">{`${byline}\n${url}`}</Text>
        </Column>
        {emergencyDetails && <EmergencyCard details={emergencyDetails} />}
        <NoAlarmNotice />
      </Column>
      {lastPosition && (
        <PrintedRow title="Last position">
          <Text variant="small">{`${formatDecimalCoordinates(lastPosition)} · ${formatZonedDateTime(lastPosition.recordedAt)}`}</Text>
        </PrintedRow>
      )}
      {plan && listPlanDays(plan).map((day) => <PrintedDay key={day.ordinal} plan={plan} day={day} />)}
      {notes.trim() ? (
        <PrintedRow title="Notes">
          <Text variant="small">{notes}</Text>
        </PrintedRow>
      ) : null}
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  // Browsers print borders, but not backgrounds.
  ruled: { borderTopWidth: 1, borderColor: COLORS.light.borderStrong },
  title: { width: 150 },
});
