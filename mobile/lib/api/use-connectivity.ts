import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../runtime/context';
import type { ConnectivityState } from './connectivity';

export function useConnectivity(): ConnectivityState {
  return useStore(
    useRuntime().connectivity.store,
    useShallow((state) => state),
  );
}
