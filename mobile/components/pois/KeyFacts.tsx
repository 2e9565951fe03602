import type { NearbyPlace, PoiDetails } from '@saltbush/core/api/pois';
import { SURFACE_LABELS } from '@saltbush/core/format/labels';
import { formatDistance } from '@saltbush/core/format/units';
import { getAccessWarning, hasVehicleAccess, isAccessBlocked } from '@saltbush/core/pois/access-road';
import { providesService } from '@saltbush/core/pois/services';
import type { ReactElement } from 'react';
import { createThemedStyles } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../lib/theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const FACT_COUNT = 3;

interface Fact {
  icon: IconName;
  label: string;
  value: string;
}

function createDistanceFact(icon: IconName, label: string, place: NearbyPlace | undefined): Fact | undefined {
  return place && { icon, label: `${label} (direct)`, value: formatDistance(place.distanceM) };
}

function createRoadFact({ accessRoad: road }: PoiDetails): Fact | null {
  if (!road) return null;
  const icon: IconName = { material: 'road-variant' };
  if (isAccessBlocked(road)) return { icon, label: 'Vehicle access', value: 'Restricted' };
  return hasVehicleAccess(road)
    ? {
        icon,
        label: road.isSurfaceInferred ? 'Likely access' : 'Access road',
        value: SURFACE_LABELS[road.surface],
      }
    : { icon, label: 'From a road', value: formatDistance(road.distanceM) };
}

/** The known facts, most useful first. */
function listFacts(poi: PoiDetails): Fact[] {
  const { category, hasFee, fuelTypes, nearby } = poi;
  const fuelIcon: IconName = { material: 'gas-station-outline' };
  const candidates: (Fact | false | null | undefined)[] = [
    createRoadFact(poi),
    fuelTypes.diesel !== undefined && {
      icon: fuelIcon,
      label: 'Diesel',
      value: fuelTypes.diesel ? 'Yes' : 'No',
    },
    hasFee !== null && {
      icon: { material: 'tag-outline' },
      label: 'Cost',
      value: hasFee ? 'Fees apply' : 'Free',
    },
    createDistanceFact(fuelIcon, category === 'fuel' ? 'Next fuel' : 'To fuel', nearby.fuel),
    createDistanceFact({ material: 'home-outline' }, 'To town', nearby.town),
    !providesService(poi, 'water') &&
      createDistanceFact({ material: 'water-outline' }, 'To water', nearby.water),
  ];
  return candidates.flatMap((fact) => fact || []).slice(0, FACT_COUNT);
}

/** The most useful attributes of a POI, and any restriction on entry. */
export function KeyFacts({ poi }: { poi: PoiDetails }): ReactElement {
  const styles = useStyles();
  const facts = listFacts(poi);
  const warning = getAccessWarning(poi);
  return (
    <>
      {warning ? <Notice tone="warning" message={warning} /> : null}
      {facts.length > 0 && (
        <Row align="stretch" style={styles.panel}>
          {facts.map(({ icon, label, value }, index) => (
            <Column
              key={label}
              fill
              align="center"
              role="group"
              accessible
              aria-label={`${label}: ${value}`}
              style={[styles.fact, index > 0 && styles.divided]}
            >
              <Icon name={icon} size={22} color="accentText" />
              <Text variant="heading" align="center" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
                {value}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALES.control}
              >
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingVertical: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.accentTint },
  fact: { paddingHorizontal: SPACING.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.background },
}));
