// SKELETON
export const WAYPOINTS_SCHEMA = '';
