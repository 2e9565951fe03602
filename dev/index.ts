import { createNativeServices } from '@saltbush/mobile/platform/native/services';
import { registerDevApp } from './client/register-dev-app';

registerDevApp(createNativeServices());
