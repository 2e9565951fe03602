// SKELETON
export const RECORDING_SCHEMA = '';
