import { expect, onTestFinished } from 'vitest';

/** Blocks every query on `tableName` until `release`, or the end of the current test. */
export async function lockTable({ pool }, tableName, mode = 'ACCESS EXCLUSIVE') {
  let client = await pool.connect();
  const { processID } = client;
  async function release() {
    await client?.query('ROLLBACK');
    client?.release();
    client = null;
  }
  onTestFinished(release);
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN ${mode} MODE`);
  const countBlockedQueries = async () =>
    (await pool.query('SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))', [processID]))
      .rowCount;
  return {
    release,
    waitForBlockedQueries: async (queryCount = 1) =>
      expect.poll(countBlockedQueries, { timeout: 50_000 }).toBeGreaterThanOrEqual(queryCount),
  };
}
