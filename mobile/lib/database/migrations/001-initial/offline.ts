// SKELETON
export const OFFLINE_SCHEMA = '';
