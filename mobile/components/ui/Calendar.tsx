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
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Always six rows, so that the month buttons do not move between months. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface Props {
  /** ISO 8601 dates. */
  value: string;
  today: string;
  onSelect: (date: string) => void;
}

/** Chooses a date from `today` on. */
export function Calendar({ value, today, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));

  function renderDay(dayOffset: number): ReactElement {
    const day = addDays(startOfISOWeek(month), dayOffset);
    const date = formatIsoDate(day);
    if (day.getMonth() !== month.getMonth()) return <View key={date} style={styles.day} />;
    return (
      <Touchable
        key={date}
        aria-label={formatDate(day)}
        disabled={date < today}
        onPress={() => onSelect(date)}
        style={[styles.day, date === today && styles.today, date === value && styles.selected]}
      >
        <Text variant={date < today ? 'body' : 'bodyStrong'} color={date === value ? 'onAccent' : 'text'}>
          {day.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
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
        <IconButton icon="chevron-forward" label="Next month" onPress={() => setMonth(addMonths(month, 1))} />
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
          {WEEKDAY_LABELS.map((_label, dayIndex) => renderDay(weekIndex * WEEKDAY_LABELS.length + dayIndex))}
        </Row>
      ))}
    </Column>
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
