import type { StorageContext } from '@saltbush/server/context';

// SKELETON
export async function seedMap(_context: StorageContext): Promise<void> {}
