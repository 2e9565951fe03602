// SKELETON
export type ChunkStorage = object;
