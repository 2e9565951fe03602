import { randomUUID } from 'expo-crypto';
import type { Services } from '../../lib/services/services';
import { createBilling } from './billing';
import { createPhotoSource } from './photo-source';

export function createCommonServices(): Pick<
  Services,
  'fetch' | 'getTimeMs' | 'createId' | 'photoSource' | 'billing'
> {
  return {
    fetch: (url, init) => fetch(url, init),
    getTimeMs: () => Date.now(),
    createId: randomUUID,
    photoSource: createPhotoSource(),
    billing: createBilling(),
  };
}
