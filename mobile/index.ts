import { registerApp } from './bootstrap/register-app';
import { createNativeServices } from './platform/native/services';

registerApp(createNativeServices());
