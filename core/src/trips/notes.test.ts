import { expect, test } from 'vitest';
import { appendTimestampedNote, applyNotesEdit } from './notes';

test('adds a note as a line that starts with the local time', () => {
  expect(appendTimestampedNote('Permit 42\n', 'Gate shut', Date.parse('2026-07-01T23:45'))).toBe(
    'Permit 42\n1 Jul 2026, 23:45 – Gate shut',
  );
});

test('keeps a line that sync added while the notes were being edited', () => {
  expect(applyNotesEdit('Fuel\nIce', 'Fuel 90 L', 'Fuel\nIce\nGate shut')).toBe('Fuel 90 L\nGate shut');
});
