// SKELETON
export const TRIPS_SCHEMA = '';
