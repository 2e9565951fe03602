// SKELETON
export const POIS_SCHEMA = '';
