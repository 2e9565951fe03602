import type { PoiCategory } from '@saltbush/core/api/enums';
import { LIMITS } from '@saltbush/core/api/limits';
import { POI_CATEGORY_LABELS } from '@saltbush/core/format/labels';
import type { ReactElement } from 'react';
import { Chip, HorizontalList } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { getPoiKindIcon } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { TextField } from '../ui/TextField';

const CHIP_CATEGORIES: PoiCategory[] = [
  'campsite',
  'fuel',
  'water',
  'caravan_park',
  'dump_point',
  'lookout',
  'national_park',
];
/** Each label is also the text that searches for its kind. */
const KIND_CHIPS: { kind: string; label: string }[] = [
  ...CHIP_CATEGORIES.map((kind) => ({ kind, label: POI_CATEGORY_LABELS[kind].plural })),
  { kind: 'toilets', label: 'Public toilets' },
  { kind: 'groceries', label: 'Groceries' },
  { kind: 'repairs', label: 'Repairs and tyres' },
  { kind: 'pub', label: 'Pubs' },
  { kind: 'clinic', label: 'Medical' },
];

export interface SearchInput {
  text: string;
  /** Null while the "near town" filter is off. */
  townText: string | null;
  usesMapArea: boolean;
}

interface Props {
  input: SearchInput;
  canUseMapArea: boolean;
  onChange: (changes: Partial<SearchInput>) => void;
}

export function SearchFilters({
  input: { text, townText, usesMapArea },
  canUseMapArea,
  onChange,
}: Props): ReactElement {
  const hasTownFilter = townText !== null;
  const toggleTownFilter = (): void => onChange({ townText: hasTownFilter ? null : '', usesMapArea: false });
  return (
    <Column gap="xs">
      <HorizontalList>
        <Chip
          label="Near town"
          icon="navigate-circle-outline"
          isSelected={hasTownFilter}
          onPress={toggleTownFilter}
        />
        {canUseMapArea && (
          <Chip
            label="Map area"
            icon="map-outline"
            isSelected={usesMapArea}
            onPress={() => onChange({ usesMapArea: !usesMapArea, townText: null })}
          />
        )}
        {KIND_CHIPS.map(({ kind, label }) => {
          const isSelected = text.trim().toLowerCase() === label.toLowerCase();
          return (
            <Chip
              key={kind}
              label={label}
              icon={getPoiKindIcon(kind)}
              isSelected={isSelected}
              onPress={() => onChange({ text: isSelected ? '' : label })}
            />
          );
        })}
      </HorizontalList>
      {hasTownFilter && (
        <TextField
          label="Town"
          isLabelHidden
          icon="navigate-circle-outline"
          placeholder="Which town? Add its state if needed"
          value={townText}
          onChangeText={(value) => onChange({ townText: value })}
          maxLength={LIMITS.searchTextLength}
          autoFocus
          autoCorrect={false}
          accessory={<IconButton icon="close" label="Remove town filter" onPress={toggleTownFilter} />}
        />
      )}
    </Column>
  );
}
