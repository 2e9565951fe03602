import type { StorageContext } from '@saltbush/server/context';

// SKELETON
export async function seedCommunity(_context: StorageContext): Promise<void> {}
