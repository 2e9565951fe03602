import { poiCategorySchema, surfaceSchema } from '@saltbush/core/api/enums';
import { productIdSchema } from '@saltbush/core/api/products';
import { z } from 'zod';
import type { Setting } from '../settings/settings';
import { useSetting } from '../settings/use-setting';

const layerChoiceSchema = z.object({
  productId: productIdSchema,
  hiddenSurfaces: z.array(surfaceSchema),
  hiddenPoiCategories: z.array(poiCategorySchema),
  showsConditions: z.boolean(),
});
type LayerChoice = z.infer<typeof layerChoiceSchema>;

export const DEFAULT_LAYER_CHOICE: LayerChoice = {
  productId: 'touring',
  hiddenSurfaces: [],
  hiddenPoiCategories: [],
  showsConditions: true,
};

const LAYER_CHOICE_SETTING: Setting<LayerChoice> = {
  key: 'layerChoice',
  scope: 'device',
  schema: layerChoiceSchema.catch(DEFAULT_LAYER_CHOICE),
  defaultValue: DEFAULT_LAYER_CHOICE,
};

interface LayerChoiceState {
  /** The default until `isLoaded`. */
  choice: LayerChoice;
  isLoaded: boolean;
  updateChoice: (computeChanges: (current: LayerChoice) => Partial<LayerChoice>) => void;
}

/** The base map and overlay switches chosen in the Layer picker. */
export function useLayerChoice(): LayerChoiceState {
  const { value: choice, isLoaded, updateValue } = useSetting(LAYER_CHOICE_SETTING);
  return {
    choice,
    isLoaded,
    updateChoice: (computeChanges) => updateValue((current) => ({ ...current, ...computeChanges(current) })),
  };
}
