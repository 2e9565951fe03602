import { formatDate, formatIsoDate } from '@saltbush/core/format/dates';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Always six rows, so that the month buttons stay under the thumb. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface Props {
  /** ISO 8601 dates. */
  value: string;
  today: string;
  /** Null means today. */
  onSelect: (date: string | null) => void;
  onClose: () => void;
}

export function DepartureDateDialog({ value, today, onSelect, onClose }: Props): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));

  function selectDate(date: string): void {
    onSelect(date === today ? null : date);
    onClose();
  }

  function renderDay(dayOffset: number): ReactElement {
    const day = addDays(startOfISOWeek(month), dayOffset);
    const date = formatIsoDate(day);
    if (day.getMonth() !== month.getMonth()) return <View key={date} style={styles.day} />;
    return (
      <Touchable
        key={date}
        aria-label={formatDate(day)}
        disabled={date < today}
        onPress={() => selectDate(date)}
        style={[styles.day, date === today && styles.today, date === value && styles.selected]}
      >
        <Text variant={date < today ? 'body' : 'bodyStrong'} color={date === value ? 'onAccent' : 'text'}>
          {day.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <Dialog
      title="Departure date"
      subtitle="Seasonal closures are checked for this day."
      onClose={onClose}
      footer={<Button fill label="Leave today" onPress={() => selectDate(today)} />}
    >
      <Column style={styles.calendar}>
        <Row justify="space-between">
          <IconButton
            icon="chevron-back"
            label="Previous month"
            disabled={formatIsoDate(month) <= today}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Text variant="subheading" aria-live="polite">
            {format(month, 'MMMM yyyy')}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next month"
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </Row>
        <Row aria-hidden>
          {WEEKDAY_LABELS.map((label) => (
            <Text
              key={label}
              variant="captionStrong"
              color="textSecondary"
              align="center"
              style={styles.weekday}
            >
              {label}
            </Text>
          ))}
        </Row>
        {WEEK_INDEXES.map((weekIndex) => (
          <Row key={weekIndex}>
            {WEEKDAY_LABELS.map((_label, dayIndex) =>
              renderDay(weekIndex * WEEKDAY_LABELS.length + dayIndex),
            )}
          </Row>
        ))}
      </Column>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { marginHorizontal: -SPACING.sm },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  day: {
    flex: 1,
    minHeight: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  today: { backgroundColor: colors.inset },
  selected: { backgroundColor: colors.accent },
}));
