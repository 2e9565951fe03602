import { readStorageConfig } from './config';
import { openContext, type StorageContext } from './context';

/** Opens the storage that the environment names, runs `action`, then closes it. */
export async function runWithContext(action: (context: StorageContext) => Promise<void>): Promise<void> {
  const context = await openContext(readStorageConfig(process.env));
  try {
    await action(context);
  } finally {
    await context.pool.end();
  }
}
