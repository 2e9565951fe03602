// SKELETON
export const SEARCH_SCHEMA = '';
