import { createBrowserServices } from '@saltbush/mobile/platform/browser/services';
import { registerDevApp } from './client/register-dev-app';

registerDevApp(createBrowserServices(process.env.EXPO_PUBLIC_API_URL));
