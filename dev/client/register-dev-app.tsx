import { registerApp } from '@saltbush/mobile/bootstrap/register-app';
import type { Services } from '@saltbush/mobile/lib/services/services';
import { createFakeBilling } from './billing/fake-billing';
import { DevControl } from './DevControl';
import { createSimulatedGps } from './simulation/simulated-gps';
import { createSimulatedNetwork } from './simulation/simulated-network';

export function registerDevApp(realServices: Services): void {
  const gps = createSimulatedGps();
  const { isOfflineStore, ...network } = createSimulatedNetwork(realServices);
  const services = { ...realServices, ...network, locationProvider: gps.locationProvider };
  registerApp(
    { ...services, billing: createFakeBilling(services) },
    <DevControl gps={gps} isOfflineStore={isOfflineStore} />,
  );
}
