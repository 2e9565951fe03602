import type { PoiDetails } from '@saltbush/core/api/pois';
import { WORDS_LABEL } from '@saltbush/core/format/coordinates';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useTextActions } from '../../lib/runtime/use-text-actions';
import { PoiMap } from './PoiMap';

const MAP_HEIGHT = 190;

function CopyRow({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactElement {
  const { copyText } = useTextActions();
  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={value}
      subtitle={label}
      accessory={
        <IconButton
          icon="copy-outline"
          label={`Copy ${label === WORDS_LABEL ? label : label.toLowerCase()}`}
          variant="inset"
          onPress={() => copyText(value, label)}
        />
      }
    />
  );
}

interface Props {
  poi: PoiDetails;
  hasMap: boolean;
  onShowOnMap: () => void;
}

export function LocationSection({ poi, hasMap, onShowOnMap }: Props): ReactElement {
  return (
    <Section title="Location" action={{ label: 'Show on map', onPress: onShowOnMap }}>
      <RowGroup>
        {hasMap && (
          <View style={{ height: MAP_HEIGHT }}>
            <PoiMap poi={poi} onPress={onShowOnMap} />
          </View>
        )}
        {poi.threeWords && <CopyRow icon="grid-outline" label={WORDS_LABEL} value={poi.threeWords} />}
        <CopyRow icon="locate-outline" label="Coordinates" value={formatDecimalCoordinates(poi)} />
      </RowGroup>
    </Section>
  );
}
