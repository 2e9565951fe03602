import type { StorageContext } from '@saltbush/server/context';

// SKELETON
export async function seedConditions(_context: StorageContext): Promise<void> {}
