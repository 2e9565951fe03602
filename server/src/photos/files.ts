import type { StorageContext } from '../context';

// SKELETON
export async function deleteOwnerPhotoFiles(_context: StorageContext, _ownerId: string): Promise<void> {}

export async function purgeOrphanedPhotoFiles(_context: StorageContext): Promise<void> {}
