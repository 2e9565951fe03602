// SKELETON
export const CONDITIONS_SCHEMA = '';
