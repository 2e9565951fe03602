import type { NamedArea } from '@saltbush/core/api/offline';
import { createStore } from 'zustand/vanilla';
import { defineSingleton } from '../runtime/runtime';

/** The named area that the area picker shows; null while the traveller draws a box. */
export const getChosenAreaStore = defineSingleton(() =>
  createStore<{ area: NamedArea | null }>(() => ({ area: null })),
);

export function getAreaTitle({ kind, name }: NamedArea): string {
  return kind === 'town' ? `Around ${name}` : name;
}
