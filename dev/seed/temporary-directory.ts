import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export async function runInTemporaryDirectory(action: (directory: string) => Promise<void>): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'saltbush-seed-'));
  try {
    await action(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
