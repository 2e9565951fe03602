import type { SharedTrip } from '@saltbush/core/api/sharing';
import { formatAge, formatZonedDateTime } from '@saltbush/core/format/dates';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClock } from '../../lib/runtime/use-clock';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const CLOCK_INTERVAL_MS = 10_000;
/** Past this age the card explains that updates need signal, so that viewers do not assume an emergency. */
const STALE_AGE_MS = 3_600_000;

interface Props {
  position: NonNullable<SharedTrip['lastPosition']>;
  isPaused: boolean;
  onShow: () => void;
}

export function LastPositionCard({ position, isPaused, onShow }: Props): ReactElement {
  const styles = useStyles();
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const { recordedAt } = position;
  return (
    <Column gap="xs" style={styles.card}>
      <Row gap="sm">
        <Column fill>
          <Row gap="sm">
            <View style={styles.dot} />
            <Text variant="overline" color="accentText">
              {isPaused ? 'Paused · last position' : 'Last synced position'}
            </Text>
          </Row>
          <Text variant="title">{formatAge(recordedAt, nowMs)}</Text>
        </Column>
        <IconButton icon="locate-outline" label="Show last position" isActive onPress={onShow} />
      </Row>
      <Text variant="small" color="textSecondary" selectable>
        {`${formatZonedDateTime(recordedAt)}\n${formatDecimalCoordinates(position)}`}
      </Text>
      {nowMs - Date.parse(recordedAt) > STALE_AGE_MS && (
        <Text variant="small">
          Long gaps are normal without signal. This updates when their phone reconnects.
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.round, backgroundColor: colors.accentText },
}));
