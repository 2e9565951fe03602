// SKELETON
export const PHOTOS_SCHEMA = '';
