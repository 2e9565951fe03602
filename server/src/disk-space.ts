import { statfs } from 'node:fs/promises';
import type { StorageConfig } from './config';

interface DiskSpace {
  freeBytes: number;
  /** Less than `diskReserveBytes` is free, so neither photos nor cached chunks are written. */
  isFull: boolean;
}

export async function readDiskSpace({ dataDirectory, diskReserveBytes }: StorageConfig): Promise<DiskSpace> {
  const { bavail, bsize } = await statfs(dataDirectory);
  const freeBytes = bavail * bsize;
  return { freeBytes, isFull: freeBytes < diskReserveBytes };
}
