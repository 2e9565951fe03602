// SKELETON
export const SYNC_SCHEMA = '';
