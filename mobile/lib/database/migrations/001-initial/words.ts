// SKELETON
export const WORDS_SCHEMA = '';
