import { registerApp } from '@saltbush/mobile/bootstrap/register-app';
import type { Services } from '@saltbush/mobile/lib/services/services';
import { createFakeBilling } from './billing/fake-billing';

// SKELETON: add the simulated GPS, the offline switch, and the control panel as registerApp's overlay.
export function registerDevApp(services: Services): void {
  registerApp({ ...services, billing: createFakeBilling(services) });
}
