import {
  type NearbyKind,
  nearbyKindSchema,
  type NearbyPlace,
  type PoiDetails,
} from '@saltbush/core/api/pois';
import { POI_CATEGORY_LABELS } from '@saltbush/core/format/labels';
import { formatCompassPoint, formatDistance } from '@saltbush/core/format/units';
import { providesService } from '@saltbush/core/pois/services';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { CategoryIcon, IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  poi: PoiDetails;
  onOpen: (kind: NearbyKind, place: NearbyPlace) => void;
}

function getKindLabel(poi: PoiDetails, kind: NearbyKind): string {
  if (kind === 'town') return 'Town';
  const label = POI_CATEGORY_LABELS[kind].singular;
  return providesService(poi, kind) ? `Next ${label.toLowerCase()}` : label;
}

export function NearbySection({ poi, onOpen }: Props): ReactElement | null {
  const { nearby } = poi;
  const entries = nearbyKindSchema.options.flatMap((kind) =>
    nearby[kind] ? { kind, place: nearby[kind] } : [],
  );
  if (entries.length === 0) return null;
  return (
    <Section title="Nearest">
      <Row wrap gap="sm" align="stretch">
        {entries.map(({ kind, place }) => (
          <Touchable key={kind} onPress={() => onOpen(kind, place)} style={styles.cell}>
            <Card padding="md" gap="xs" style={styles.card}>
              <Row gap="sm">
                {kind === 'town' ? (
                  <IconTile icon="home" size={28} isRound />
                ) : (
                  <CategoryIcon category={kind} size={28} />
                )}
                <Text variant="smallStrong" color="textSecondary">
                  {getKindLabel(poi, kind)}
                </Text>
              </Row>
              <Text variant="title">
                {formatDistance(place.distanceM)}
                <Text
                  variant="heading"
                  color="textTertiary"
                >{` ${formatCompassPoint(place.bearingDeg)}`}</Text>
              </Text>
              <Text variant="small" color="textSecondary" numberOfLines={2}>
                {place.name}
              </Text>
            </Card>
          </Touchable>
        ))}
      </Row>
      <Text variant="small" color="textTertiary">
        Straight-line distances. The drive can be much longer.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: '40%' }, card: { flexGrow: 1 } });
