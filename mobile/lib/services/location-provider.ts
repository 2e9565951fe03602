// SKELETON
export type LocationProvider = object;
