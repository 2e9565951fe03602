import type { NamedArea } from '@saltbush/core/api/offline';
import type { MapProduct } from '@saltbush/core/api/products';
import { useRouter } from 'expo-router';
import { createStore } from 'zustand/vanilla';
import { useRuntime } from '../runtime/context';
import { defineSingleton } from '../runtime/runtime';

interface PickerChoice {
  /** The named area that the area picker shows; null while the traveller draws a box. */
  area: NamedArea | null;
  /** The map that the area picker opens on; null for Touring. */
  product: Pick<MapProduct, 'id' | 'raster'> | null;
}

interface PickerState extends PickerChoice {
  selectArea: (area: NamedArea | null) => void;
}

export const getChosenAreaStore = defineSingleton(() =>
  createStore<PickerState>((setState) => ({
    area: null,
    product: null,
    selectArea: (area) => setState({ area }),
  })),
);

export function useOpenAreaPicker(): (choice?: Partial<PickerChoice>) => void {
  const store = getChosenAreaStore(useRuntime());
  const router = useRouter();
  return (choice) => {
    store.setState({ area: null, product: null, ...choice });
    router.push('/download-area');
  };
}
