import { SYNC_PAGE } from '../api/sync';

/** The leading `records` that fit one page. The first always does, whatever its size. */
export function takePage<Sized extends { sizeBytes: number }>(records: readonly Sized[]): Sized[] {
  let totalBytes = 0;
  return records
    .slice(0, SYNC_PAGE.recordCount)
    .filter(({ sizeBytes }, index) => (totalBytes += sizeBytes) <= SYNC_PAGE.recordBytes || index === 0);
}
