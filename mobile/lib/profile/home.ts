import type { Home } from '@saltbush/core/api/account';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { updateProfile } from './repository';

export async function saveHome(runtime: Runtime, home: Home): Promise<void> {
  await updateProfile(runtime.database, { home }, getTimestamp(runtime));
  runtime.feedback.showToast({ message: 'Home saved', tone: 'success' });
}

export async function removeHome(runtime: Runtime): Promise<void> {
  await updateProfile(runtime.database, { home: null }, getTimestamp(runtime));
  runtime.feedback.showToast({ message: 'Home removed. Its privacy zone stays on.' });
}
