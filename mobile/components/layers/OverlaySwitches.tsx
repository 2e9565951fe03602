import { poiCategorySchema, type Surface, surfaceSchema } from '@saltbush/core/api/enums';
import { POI_CATEGORY_LABELS } from '@saltbush/core/format/labels';
import type { MapPalette } from '@saltbush/core/map-style/palette';
import type { ReactElement } from 'react';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import { RowGroup } from '../ui/Card';
import { CategoryIcon, IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { MapSymbol, SYMBOL_WIDTH } from './MapSymbol';

const SURFACE_TITLES: Record<Surface, string> = {
  sealed: 'Sealed roads',
  unsealed: 'Unsealed roads',
  '4wd': '4WD tracks',
};

function updateHiddenItems<Item>(hiddenItems: Item[], item: Item, isShown: boolean): Item[] {
  const otherItems = hiddenItems.filter((hiddenItem) => hiddenItem !== item);
  return isShown ? otherItems : [...otherItems, item];
}

export function OverlaySwitches({ palette }: { palette: MapPalette }): ReactElement {
  const { choice, updateChoice } = useLayerChoice();
  return (
    <>
      <Section title="Roads and tracks">
        <RowGroup>
          {surfaceSchema.options.map((surface) => (
            <SwitchRow
              key={surface}
              title={SURFACE_TITLES[surface]}
              leading={<MapSymbol name={surface} palette={palette} />}
              value={!choice.hiddenSurfaces.includes(surface)}
              onValueChange={(isShown) =>
                updateChoice((current) => ({
                  hiddenSurfaces: updateHiddenItems(current.hiddenSurfaces, surface, isShown),
                }))
              }
            />
          ))}
          <SwitchRow
            title="Track conditions"
            subtitle="Closures and travellers’ reports"
            leading={
              <Row justify="center" style={{ width: SYMBOL_WIDTH }}>
                <IconTile icon="warning-outline" tone="warning" />
              </Row>
            }
            value={choice.showsConditions}
            onValueChange={(showsConditions) => updateChoice(() => ({ showsConditions }))}
          />
        </RowGroup>
      </Section>
      <Section title="Places">
        <RowGroup>
          {poiCategorySchema.options.map((category) => (
            <SwitchRow
              key={category}
              title={POI_CATEGORY_LABELS[category].plural}
              leading={<CategoryIcon category={category} size={32} />}
              value={!choice.hiddenPoiCategories.includes(category)}
              onValueChange={(isShown) =>
                updateChoice((current) => ({
                  hiddenPoiCategories: updateHiddenItems(current.hiddenPoiCategories, category, isShown),
                }))
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
