import NetInfo from '@react-native-community/netinfo';
import type { DeviceStatus } from '../../lib/services/device-status';
import { watchForeground } from '../common/foreground';

export function createDeviceStatus(): DeviceStatus {
  // NetInfo's own probe targets Google. The app probes its backend instead, and also measures the latency.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  return {
    // isConnected is null while unknown.
    watchNetwork: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    watchForeground,
  };
}
