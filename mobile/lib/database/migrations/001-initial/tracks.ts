// SKELETON
export const TRACKS_SCHEMA = '';
