import {
  type NearbyKind,
  nearbyKindSchema,
  type NearbyPlace,
  type PoiDetails,
} from '@saltbush/core/api/pois';
import { POI_CATEGORY_LABELS } from '@saltbush/core/format/labels';
import { formatCompassPoint, formatDistance } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { CategoryIcon, IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  nearby: PoiDetails['nearby'];
  onOpen: (kind: NearbyKind, place: NearbyPlace) => void;
}

export function NearbySection({ nearby, onOpen }: Props): ReactElement | null {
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
                <Text variant="overline" color="textSecondary">
                  {kind === 'town' ? 'Town' : POI_CATEGORY_LABELS[kind].singular}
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
