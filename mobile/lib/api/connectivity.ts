import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../services/device-status';
import type { Services } from '../services/services';
import { runWithTimeout } from './timeout';

/** Leaves the map 1 s to switch to its download within 3 s of a stalled request. */
const LATENCY_LIMIT_MS = 2_000;
const PROBE_TIMEOUT_MS = 45_000;
const ONLINE_PROBE_INTERVAL_MS = 30_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;

export interface ConnectivityState {
  /** A network interface is up. Requests fail immediately without one. */
  hasNetwork: boolean;
  /** The server responds, at any latency. Assumed at launch until a probe fails. */
  isOnline: boolean;
  /** The latest probe succeeded within LATENCY_LIMIT_MS. False before the first probe. */
  isResponsive: boolean;
}

export interface Connectivity {
  store: StoreApi<ConnectivityState>;
  startMonitoring: () => Unsubscribe;
  /** Probes the server now, unless a probe is in flight. */
  requestProbe: () => void;
}

export function createConnectivity(services: Services): Connectivity {
  const store = createStore<ConnectivityState>(() => ({
    hasNetwork: true,
    isOnline: true,
    isResponsive: false,
  }));
  let isMonitoring = false;
  let isForeground = true;
  let activeProbe: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbe(): void {
    activeProbe?.abort();
    activeProbe = null;
    clearTimeout(timer);
  }

  async function probeServer(): Promise<void> {
    cancelProbe();
    const probe = (activeProbe = new AbortController());
    let isWithinLatencyLimit = true;
    timer = setTimeout(() => {
      isWithinLatencyLimit = false;
      store.setState({ isResponsive: false });
    }, LATENCY_LIMIT_MS);
    const isOnline = await runWithTimeout(
      PROBE_TIMEOUT_MS,
      (signal) => services.fetch(`${services.apiUrl}/reachability`, { signal }),
      probe.signal,
    ).then(
      (response) => response.status === 204,
      () => false,
    );
    if (activeProbe !== probe) return;
    cancelProbe();
    store.setState({ isOnline, isResponsive: isOnline && isWithinLatencyLimit });
    const intervalMs =
      (isOnline && isWithinLatencyLimit) || !isForeground
        ? ONLINE_PROBE_INTERVAL_MS
        : OFFLINE_PROBE_INTERVAL_MS;
    // In the background a working connection is not probed, which saves battery.
    if (isForeground || !isOnline) timer = setTimeout(requestProbe, intervalMs);
  }

  function requestProbe(): void {
    if (isMonitoring && !activeProbe && store.getState().hasNetwork) void probeServer();
  }

  function startMonitoring(): Unsubscribe {
    isMonitoring = true;
    const stopWatchingNetwork = services.deviceStatus.watchNetwork((hasNetwork) => {
      if (!hasNetwork) cancelProbe();
      store.setState(hasNetwork ? { hasNetwork } : { hasNetwork, isOnline: false, isResponsive: false });
      requestProbe();
    });
    const stopWatchingForeground = services.deviceStatus.watchForeground((value) => {
      isForeground = value;
      if (isForeground) requestProbe();
    });
    return () => {
      isMonitoring = false;
      cancelProbe();
      stopWatchingNetwork();
      stopWatchingForeground();
    };
  }

  return { store, startMonitoring, requestProbe };
}
