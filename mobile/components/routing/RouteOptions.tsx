import { routeProfileSchema } from '@saltbush/core/api/routing';
import { formatVehicleType } from '@saltbush/core/roads/vehicle-text';
import { hasNights, resolveDepartureDate } from '@saltbush/core/routing/plan-days';
import { PROFILE_LABELS } from '@saltbush/core/routing/plan-text';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useProfile } from '../../lib/profile/use-profile';
import type { DraftOptions, DraftUpdate } from '../../lib/routing/draft';
import { useToday } from '../../lib/routing/use-travel-preferences';
import { SPACING } from '../../lib/theme/tokens';
import { getVehicleIcon, VehicleDialog } from '../profile/VehicleDialog';
import { Button } from '../ui/Button';
import { Calendar } from '../ui/Calendar';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Column, Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { AvoidDialog, describeAvoidance } from './AvoidDialog';

export const PROFILE_OPTIONS = routeProfileSchema.options.map((value) => ({
  value,
  label: PROFILE_LABELS[value],
}));

interface Props {
  options: DraftOptions;
  onChange: (computeChanges: DraftUpdate) => void;
}

/** The profile selector, the departure date, the vehicle and what to avoid. */
export function RouteOptions({ options, onChange }: Props): ReactElement {
  const [dialog, setDialog] = useState<'date' | 'vehicle' | 'avoid' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const vehicle = useProfile().profile;
  const today = useToday();
  const date = resolveDepartureDate(options, today);
  const dateLabel = date === today ? 'Today' : format(parseISO(date), 'd MMM');

  /** Null means whichever day it is, which suits only a plan without nights. */
  function selectDate(chosen: string): void {
    onChange(({ stops }) => ({ departureDate: chosen === today && !hasNights(stops) ? null : chosen }));
    closeDialog();
  }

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
        <Dialog
          title="Departure date"
          subtitle="Closures are checked for the day you drive each leg."
          onClose={closeDialog}
          footer={<Button fill label="Leave today" onPress={() => selectDate(today)} />}
        >
          <Calendar value={date} today={today} onSelect={selectDate} />
        </Dialog>
      )}
    </Column>
  );
}
