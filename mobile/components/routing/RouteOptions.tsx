import { formatIsoDate } from '@saltbush/core/format/dates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import type { DraftOptions } from '../../lib/routing/draft';
import { resolveDepartureDate } from '../../lib/routing/fetch-route';
import { useClock } from '../../lib/runtime/use-clock';
import { SPACING } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DepartureDateDialog } from './DepartureDateDialog';

const PROFILE_OPTIONS = [
  { value: 'onroad', label: 'On-road' },
  { value: 'offroad', label: 'Off-road preferred' },
] as const;
const CLOCK_INTERVAL_MS = 60_000;

interface Props {
  options: DraftOptions;
  onChange: (changes: Partial<DraftOptions>) => void;
}

/** The profile selector and the departure date. */
export function RouteOptions({ options, onChange }: Props): ReactElement {
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const [today, date] = [formatIsoDate(nowMs), resolveDepartureDate(options.departureDate, nowMs)];
  const dateLabel = date === today ? 'Today' : format(parseISO(date), 'd MMM');
  return (
    <Row gap="sm">
      <Column fill>
        <SegmentedControl
          label="Profile"
          options={PROFILE_OPTIONS}
          value={options.profile}
          onChange={(profile) => onChange({ profile })}
        />
      </Column>
      <Button
        icon="calendar-outline"
        label={dateLabel}
        accessibilityLabel={`Departure date: ${dateLabel}`}
        style={{ paddingHorizontal: SPACING.md }}
        onPress={() => setIsChoosingDate(true)}
      />
      {isChoosingDate && (
        <DepartureDateDialog
          value={date}
          today={today}
          onSelect={(departureDate) => onChange({ departureDate })}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </Row>
  );
}
