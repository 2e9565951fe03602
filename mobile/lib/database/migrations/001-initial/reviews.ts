// SKELETON
export const REVIEWS_SCHEMA = '';
