// SKELETON
export type FileTransfer = object;
