import { type Facility, type FuelType, type PoiDetails } from '@saltbush/core/api/pois';
import { formatDistance } from '@saltbush/core/format/units';
import { isUnapprovedPoi } from '@saltbush/core/pois/edits';
import {
  FACILITY_LABELS,
  FUEL_TYPE_LABELS,
  listRelevantFacilities,
  listRelevantFuelTypes,
} from '@saltbush/core/pois/facility-labels';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { isAwaitingDecision } from '../../lib/pois/own-edits';
import { useOwnEdits } from '../../lib/pois/queries';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FacilityQuestion } from './FacilityQuestion';

export const FACILITY_ICONS: Record<Facility, IconName> = {
  toilets: { material: 'toilet' },
  drinkingWater: POI_CATEGORY_ICONS.water,
  showers: { material: 'shower-head' },
  power: { material: 'power-plug' },
  campfires: { material: 'campfire' },
  dogs: { material: 'dog-side' },
  tents: POI_CATEGORY_ICONS.campsite,
  caravans: POI_CATEGORY_ICONS.caravan_park,
  dumpPoint: POI_CATEGORY_ICONS.dump_point,
  barbecue: { material: 'grill' },
  picnicTables: { material: 'table-picnic' },
  wheelchair: { material: 'wheelchair-accessibility' },
};

const MIN_TILE_WIDTH = 78;

const STATES = {
  yes: { text: 'Yes', color: 'success' },
  no: { text: 'No', color: 'error' },
  unknown: { text: 'Unknown', color: 'textTertiary' },
} as const;

type Field = Facility | FuelType;

interface TileProps {
  field: Field;
  icon: IconName;
  label: string;
  isAvailable: boolean | undefined;
  /** Replaces "Yes", "No" or "Unknown". */
  detail?: string;
}

function AvailabilityTile({
  icon,
  label,
  isAvailable,
  detail,
  columnCount,
  onPress,
}: TileProps & { columnCount: number; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const state = isAvailable === undefined ? 'unknown' : isAvailable ? 'yes' : 'no';
  const { color } = STATES[state];
  const text = detail ?? STATES[state].text;
  return (
    <Touchable
      onPress={onPress}
      aria-label={`${label}: ${text}`}
      style={{ alignItems: 'center', width: `${Math.floor(100 / columnCount)}%` }}
    >
      <Column align="center" justify="center" style={[styles.disc, styles[state]]}>
        <Icon name={icon} size={26} color={isAvailable ? color : 'textTertiary'} />
        {state === 'no' && <View style={styles.slash} />}
      </Column>
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
      <Text variant="caption" color={color} align="center">
        {text}
      </Text>
    </Touchable>
  );
}

function AvailabilityGrid({
  title,
  tiles,
  onSelect,
  children,
}: {
  title: string;
  tiles: TileProps[];
  onSelect: (field: Field) => void;
  children: ReactNode;
}): ReactElement | null {
  const styles = useStyles();
  const [maxColumnCount, setMaxColumnCount] = useState(4);
  if (tiles.length === 0) return null;
  // Rows are balanced: nine tiles make rows of 3, 3 and 3, not 4, 4 and 1.
  const columnCount = Math.ceil(tiles.length / Math.ceil(tiles.length / maxColumnCount));
  const sortedTiles = [true, false, undefined].flatMap((state) =>
    tiles.filter(({ isAvailable }) => isAvailable === state),
  );
  return (
    <Section title={title}>
      <Card
        wrap
        style={styles.grid}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > MIN_TILE_WIDTH && setMaxColumnCount(Math.floor(layout.width / MIN_TILE_WIDTH))
        }
      >
        {sortedTiles.map((tile) => (
          <AvailabilityTile
            key={tile.label}
            {...tile}
            columnCount={columnCount}
            onPress={() => onSelect(tile.field)}
          />
        ))}
      </Card>
      {children}
    </Section>
  );
}

function createFacilityTile({ facilities, facilityDistancesM }: PoiDetails, facility: Facility): TileProps {
  const tile = {
    field: facility,
    icon: FACILITY_ICONS[facility],
    label: FACILITY_LABELS[facility],
    isAvailable: facilities[facility],
  };
  const distanceM = facilityDistancesM?.[facility];
  return tile.isAvailable === undefined && distanceM !== undefined
    ? { ...tile, isAvailable: true, detail: `mapped ${formatDistance(distanceM)} away` }
    : tile;
}

/** Fuel types and facilities, each as yes, no or unknown, with a question about an unknown or tapped one. */
export function FacilitySection({ poi }: { poi: PoiDetails }): ReactElement {
  const [selectedField, setSelectedField] = useState<Field | null>(null);
  const [skippedFields, setSkippedFields] = useState<Field[]>([]);
  const pendingEdits = useOwnEdits(poi.id)?.filter(isAwaitingDecision) ?? [];
  const markPending = (tile: TileProps): TileProps =>
    pendingEdits.some(({ changes }) => tile.field in changes)
      ? { ...tile, detail: `${STATES[tile.isAvailable ? 'yes' : 'no'].text} · Pending` }
      : tile;
  const grids: Record<string, TileProps[]> = {
    'Fuel types': listRelevantFuelTypes(poi).map((field) => ({
      field,
      icon: POI_CATEGORY_ICONS.fuel,
      label: FUEL_TYPE_LABELS[field],
      isAvailable: poi.fuelTypes[field],
    })),
    Facilities: listRelevantFacilities(poi).map((facility) => createFacilityTile(poi, facility)),
  };
  const unknownTile = Object.values(grids)
    .flat()
    .find(({ field, isAvailable }) => isAvailable === undefined && !skippedFields.includes(field));
  const promptedField = isUnapprovedPoi(poi) ? undefined : (selectedField ?? unknownTile?.field);
  return (
    <>
      {Object.entries(grids).map(([title, tiles]) => (
        <AvailabilityGrid
          key={title}
          title={title}
          tiles={tiles.map(markPending)}
          onSelect={setSelectedField}
        >
          {promptedField && tiles.some(({ field }) => field === promptedField) && (
            <FacilityQuestion
              key={promptedField}
              poi={poi}
              field={promptedField}
              onAnswer={() => setSelectedField(promptedField)}
              onNext={() => {
                setSkippedFields([...skippedFields, promptedField]);
                setSelectedField(null);
              }}
            />
          )}
        </AvailabilityGrid>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    justifyContent: 'center',
    rowGap: SPACING.lg,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  disc: { width: 50, height: 50, marginBottom: 6, borderRadius: RADII.round },
  yes: { backgroundColor: colors.successTint },
  no: { backgroundColor: colors.inset },
  unknown: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
  slash: {
    position: 'absolute',
    width: 40,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.error,
    transform: [{ rotate: '-45deg' }],
  },
}));
