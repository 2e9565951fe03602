// SKELETON
export type PhotoSource = object;
