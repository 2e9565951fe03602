import type { LatLon } from '@saltbush/core/api/common';
import type { QueueItem } from '@saltbush/core/api/moderation';
import { EFFECT_LABELS, HAZARD_LABELS } from '@saltbush/core/conditions/condition-text';
import { formatDate, formatMonth } from '@saltbush/core/format/dates';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { createPinOverlay } from '../../lib/map/point-overlays';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII } from '../../lib/theme/tokens';
import { TravelMap } from '../layers/TravelMap';
import { PhotoGallery } from '../photos/PhotoGallery';
import { PhotoImage } from '../photos/PhotoImage';
import { ChangeList } from '../pois/ChangeList';
import { Stars } from '../reviews/Stars';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PREVIEW_ZOOM = 13;

function PositionPreview({ position }: { position: LatLon }): ReactElement {
  const mapProps = useMemo(
    () => ({
      cameraTarget: { center: position, zoom: PREVIEW_ZOOM },
      overlays: [createPinOverlay('place-pin', position)],
    }),
    [position],
  );
  const [isOpen, setIsOpen] = useState(false);
  const { photo: frameStyle } = useStyles();
  // A browser allows few maps at once, so each opens on request.
  return isOpen ? (
    <View style={frameStyle}>
      <TravelMap {...mapProps} accessibilityLabel="Map of the suggested position" />
    </View>
  ) : (
    <Button label="Show position" icon="map-outline" onPress={() => setIsOpen(true)} />
  );
}

/** "Closed", or "Washout: still there, impassable" */
function describeReport({ condition = 'caution', hazard, isAnswer }: QueueItem['content']): string {
  if (!hazard) return EFFECT_LABELS[condition];
  const answer = isAnswer ? (condition === 'open' ? ': cleared' : ': still there') : '';
  return `${HAZARD_LABELS[hazard]}${answer}${condition === 'closed' ? ', impassable' : ''}`;
}

export function SubmissionContent({ item }: { item: QueueItem }): ReactElement {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const {
    rating,
    text,
    remoteKey,
    condition,
    observedOn,
    visitedMonth,
    authorVehicle,
    changes,
    previousValues,
    position = changes?.position,
  } = item.content;
  const photo = remoteKey
    ? { id: item.id, remoteKey, takenAt: item.submittedAt, authorName: item.authorName }
    : null;
  return (
    <>
      {rating ? <Stars rating={rating} size={22} /> : null}
      {condition && observedOn ? (
        <Text variant="bodyStrong">{`${describeReport(item.content)}, seen ${formatDate(observedOn)}`}</Text>
      ) : null}
      {text ? <Text>{text}</Text> : null}
      {visitedMonth ? (
        <Text variant="small" color="textSecondary">{`Visited ${formatMonth(visitedMonth)}`}</Text>
      ) : null}
      {authorVehicle ? (
        <Text variant="small" color="textSecondary">{`Vehicle shown with it: ${authorVehicle}`}</Text>
      ) : null}
      {changes && <ChangeList changes={changes} previous={previousValues} />}
      {position && <PositionPreview position={position} />}
      {photo && (
        <Touchable aria-label="Enlarge photo" onPress={() => setIsEnlarged(true)} style={styles.photo}>
          <PhotoImage photo={photo} size="full" contentFit="contain" />
        </Touchable>
      )}
      {photo && isEnlarged && (
        <PhotoGallery photos={[photo]} initialIndex={0} onClose={() => setIsEnlarged(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
}));
