import { buildWebApp } from './web-app';

console.log(`Built the browser app in ${await buildWebApp('mobile')}`);
