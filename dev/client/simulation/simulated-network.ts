import type { Services } from '@saltbush/mobile/lib/services/services';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface SimulatedNetwork extends Pick<Services, 'fetch' | 'deviceStatus'> {
  isOfflineStore: StoreApi<boolean>;
}

/** Adds an offline switch to the network of `services`. */
export function createSimulatedNetwork({ fetch, deviceStatus }: Services): SimulatedNetwork {
  const isOfflineStore = createStore(() => false);
  return {
    isOfflineStore,
    fetch: (url, init) =>
      isOfflineStore.getState()
        ? Promise.reject(new TypeError('The simulated network is offline'))
        : fetch(url, init),
    deviceStatus: {
      ...deviceStatus,
      watchNetwork(listener) {
        let hasRealNetwork = true;
        const reportState = (): void => listener(hasRealNetwork && !isOfflineStore.getState());
        const subscriptions = [
          isOfflineStore.subscribe(reportState),
          deviceStatus.watchNetwork((hasNetwork) => {
            hasRealNetwork = hasNetwork;
            reportState();
          }),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}
