import { formatDateTime } from '../format/dates';

function appendLines(notes: string, lines: readonly string[]): string {
  return [notes.trimEnd(), ...lines].filter(Boolean).join('\n');
}

export function appendTimestampedNote(notes: string, text: string, timeMs: number): string {
  return appendLines(notes, [`${formatDateTime(timeMs)} – ${text}`]);
}

/** Applies an edit of `original`, keeping any lines that sync added to `current` while the editor was open. */
export function applyNotesEdit(original: string, edited: string, current: string): string {
  const knownLines = new Set([...original.split('\n'), ...edited.split('\n')]);
  return appendLines(
    edited,
    current.split('\n').filter((line) => !knownLines.has(line)),
  );
}
