// SKELETON
export type ImageryPacks = object;
