import { formatIsoDate } from '@saltbush/core/format/dates';
import { formatVehicleType } from '@saltbush/core/roads/vehicle-text';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useProfile } from '../../lib/profile/use-profile';
import type { DraftOptions, DraftUpdate } from '../../lib/routing/draft';
import { resolveDepartureDate } from '../../lib/routing/find-route';
import { useClock } from '../../lib/runtime/use-clock';
import { SPACING } from '../../lib/theme/tokens';
import { getVehicleIcon, VehicleDialog } from '../profile/VehicleDialog';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { AvoidDialog, describeAvoidance } from './AvoidDialog';
import { DepartureDateDialog } from './DepartureDateDialog';

const PROFILE_OPTIONS = [
  { value: 'onroad', label: 'On-road' },
  { value: 'offroad', label: 'Off-road preferred' },
] as const;
const CLOCK_INTERVAL_MS = 60_000;

interface Props {
  options: DraftOptions;
  onChange: (computeChanges: DraftUpdate) => void;
}

/** The profile selector, the departure date, the vehicle and what to avoid. */
export function RouteOptions({ options, onChange }: Props): ReactElement {
  const [dialog, setDialog] = useState<'date' | 'vehicle' | 'avoid' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const vehicle = useProfile().profile;
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const [today, date] = [formatIsoDate(nowMs), resolveDepartureDate(options.departureDate, nowMs)];
  const dateLabel = date === today ? 'Today' : format(parseISO(date), 'd MMM');
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column fill>
          <SegmentedControl
            label="Profile"
            options={PROFILE_OPTIONS}
            value={options.profile}
            onChange={(profile) => onChange(() => ({ profile }))}
          />
        </Column>
        <Button
          icon="calendar-outline"
          label={dateLabel}
          accessibilityLabel={`Departure date: ${dateLabel}`}
          style={{ paddingHorizontal: SPACING.md }}
          onPress={() => setDialog('date')}
        />
      </Row>
      <Row gap="sm">
        <Chip
          icon={getVehicleIcon(vehicle)}
          label={formatVehicleType(vehicle) ?? 'My vehicle'}
          onPress={() => setDialog('vehicle')}
        />
        <Chip icon="ban-outline" label={describeAvoidance(options)} onPress={() => setDialog('avoid')} />
      </Row>
      {dialog === 'vehicle' && <VehicleDialog onClose={closeDialog} />}
      {dialog === 'avoid' && <AvoidDialog options={options} onChange={onChange} onClose={closeDialog} />}
      {dialog === 'date' && (
        <DepartureDateDialog
          value={date}
          today={today}
          onSelect={(departureDate) => onChange(() => ({ departureDate }))}
          onClose={closeDialog}
        />
      )}
    </Column>
  );
}
