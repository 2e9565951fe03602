// SKELETON
export const ROUTING_SCHEMA = '';
