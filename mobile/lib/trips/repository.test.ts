import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../testing/test-runtime';
import { describeError } from '../feedback/errors';
import { getTimestamp } from '../runtime/runtime';
import { createTrip, readTrip, updateTrip } from './repository';

test('stores 100,000 characters of notes, and rejects one more without changing them', async () => {
  const { runtime } = createTestDevice();
  const [id, notes] = [randomUUID(), 'x'.repeat(100_000)];
  const saveNotes = (text) => updateTrip(runtime.database, id, { notes: text }, getTimestamp(runtime));
  await createTrip(runtime.database, { id, name: 'Trip' }, getTimestamp(runtime));
  await saveNotes(notes);
  expect(await saveNotes(`${notes}x`).catch(describeError)).toBe('Notes are limited to 100,000 characters');
  expect(await readTrip(runtime.database, id)).toMatchObject({ notes });
});
