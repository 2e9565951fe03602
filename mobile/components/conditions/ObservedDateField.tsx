import { formatDate, formatIsoDate } from '@saltbush/core/format/dates';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  /** ISO 8601 dates. */
  value: string;
  today: string;
  onChange: (value: string) => void;
}

/** Steps back from today a day at a time, since a report is rarely more than a few days old. */
export function ObservedDateField({ value, today, onChange }: Props): ReactElement {
  const ageDays = differenceInCalendarDays(parseISO(today), parseISO(value));
  const moveDate = (dayCount: number): void => onChange(formatIsoDate(addDays(parseISO(value), dayCount)));
  return (
    <Column gap="xs" role="group" aria-label="Date seen">
      <Text variant="smallStrong" color="textSecondary">
        Date seen
      </Text>
      <Row gap="sm">
        <IconButton variant="inset" icon="chevron-back" label="Earlier day" onPress={() => moveDate(-1)} />
        <Column fill align="center" aria-live="polite">
          <Text variant="bodyStrong">{['Today', 'Yesterday'][ageDays] ?? `${ageDays} days ago`}</Text>
          <Text variant="small" color="textSecondary">
            {formatDate(value)}
          </Text>
        </Column>
        <IconButton
          variant="inset"
          icon="chevron-forward"
          label="Later day"
          disabled={ageDays <= 0}
          onPress={() => moveDate(1)}
        />
      </Row>
    </Column>
  );
}
