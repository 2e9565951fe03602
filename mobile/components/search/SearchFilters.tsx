import type { PoiCategory } from '@saltbush/core/api/enums';
import { LIMITS } from '@saltbush/core/api/limits';
import { POI_CATEGORY_LABELS } from '@saltbush/core/format/labels';
import type { ReactElement } from 'react';
import { Chip, HorizontalList } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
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
        {CHIP_CATEGORIES.map((category) => {
          const label = POI_CATEGORY_LABELS[category].plural;
          const isSelected = text.trim().toLowerCase() === label.toLowerCase();
          return (
            <Chip
              key={category}
              label={label}
              icon={POI_CATEGORY_ICONS[category]}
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
