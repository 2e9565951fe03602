export type Unsubscribe = () => void;

export interface DeviceStatus {
  /** Reports whether a network interface is up: once soon after subscribing, then on each change. */
  watchNetwork: (listener: (hasNetwork: boolean) => void) => Unsubscribe;
  /** Reports each move between foreground and background. */
  watchForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
