import type { StorageContext } from '@saltbush/server/context';

// SKELETON
export async function seedProducts(_context: StorageContext): Promise<void> {}
