// SKELETON
export type PhotoStorage = object;
