import type { StorageContext } from '../context';

// SKELETON
export async function purgeDeletedRecords(_context: StorageContext): Promise<void> {}
