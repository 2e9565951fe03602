import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from './context';
import type { ConnectivityState } from '../api/connectivity';

export function useConnectivity(): ConnectivityState {
  return useStore(
    useRuntime().connectivity.store,
    useShallow((state) => state),
  );
}
