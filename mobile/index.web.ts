import { registerApp } from './bootstrap/register-app';
import { registerServiceWorker } from './platform/browser/service-worker';
import { createBrowserServices } from './platform/browser/services';

registerApp(createBrowserServices());
registerServiceWorker();
