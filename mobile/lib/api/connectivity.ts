import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../services/device-status';
import type { Services } from '../services/services';
import { runWithTimeout } from './timeout';

/** Leaves the map 1 s to switch to its download within 3 s of a stalled request. */
const PROMPT_RESPONSE_MS = 2_000;
const PROBE_TIMEOUT_MS = 45_000;
const ONLINE_PROBE_INTERVAL_MS = 30_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;

export interface ConnectivityState {
  /** A network interface is up. Requests fail at once without one. */
  hasNetwork: boolean;
  /** The server answers, however slowly. Assumed at launch until a probe fails. */
  isOnline: boolean;
  /** The server answered its latest probe within PROMPT_RESPONSE_MS. False until it has. */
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
    let isPrompt = true;
    timer = setTimeout(() => {
      isPrompt = false;
      store.setState({ isResponsive: false });
    }, PROMPT_RESPONSE_MS);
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
    store.setState({ isOnline, isResponsive: isOnline && isPrompt });
    const intervalMs =
      (isOnline && isPrompt) || !isForeground ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS;
    // In the background a working connection is left alone, to spare the radio.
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
