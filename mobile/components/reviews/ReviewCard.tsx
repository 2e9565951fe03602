import type { Review } from '@saltbush/core/api/reviews';
import type { ReactElement } from 'react';
import type { PublicSubmission } from '../../lib/submissions/queries';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ReviewBody } from './ReviewBody';

export function ReviewCard({
  review,
  onReport,
}: {
  review: Review;
  onReport: (submission: PublicSubmission) => void;
}): ReactElement {
  const styles = useStyles();
  const { id, userId, authorName, authorVehicle } = review;
  return (
    <Card role="article" aria-label={`Review by ${authorName}`} padding="lg" gap="md">
      <Row gap="md">
        <Column aria-hidden align="center" justify="center" style={styles.avatar}>
          <Text variant="heading" color="accentText">
            {[...authorName][0]?.toUpperCase()}
          </Text>
        </Column>
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {authorName}
          </Text>
          {authorVehicle ? (
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {authorVehicle}
            </Text>
          ) : null}
        </Column>
        <Touchable
          aria-label="Report review"
          onPress={() => onReport({ id, author: { id: userId, name: authorName } })}
          style={styles.report}
        >
          <Icon name="flag-outline" size={18} color="textTertiary" />
        </Touchable>
      </Row>
      <ReviewBody review={review} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: { width: 42, height: 42, borderRadius: RADII.round, backgroundColor: colors.accentTint },
  report: { padding: 15, margin: -SPACING.md },
}));
