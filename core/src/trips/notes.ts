import { formatDateTime } from '../format/dates';

const MONTH_NAMES = 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';
const TIMESTAMPED_LINE = new RegExp(
  `^([1-9]|[12]\\d|3[01]) (${MONTH_NAMES}) (\\d{4}), (\\d\\d:\\d\\d) – (.*)`,
);

/** `date` and `time` are as the writer's clock showed them: "2026-07-01" and "23:45". */
export interface TimestampedNote {
  date: string;
  time: string;
  text: string;
}

function appendLines(notes: string, lines: readonly string[]): string {
  return [notes.trimEnd(), ...lines].filter(Boolean).join('\n');
}

export function appendTimestampedNote(notes: string, text: string, timeMs: number): string {
  return appendLines(notes, [`${formatDateTime(timeMs)} – ${text}`]);
}

/** The notes that `appendTimestampedNote` wrote. Each runs until the next one or a blank line. */
export function listTimestampedNotes(notes: string): TimestampedNote[] {
  const timestampedNotes: TimestampedNote[] = [];
  let note: TimestampedNote | null = null;
  for (const line of notes.split('\n')) {
    const [, day, monthName = '', year, time = '', text = ''] = TIMESTAMPED_LINE.exec(line) ?? [];
    if (day) {
      const month = String(MONTH_NAMES.split('|').indexOf(monthName) + 1);
      timestampedNotes.push(
        (note = { date: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`, time, text }),
      );
    } else if (note && line.trim()) note.text += `\n${line}`;
    else note = null;
  }
  return timestampedNotes;
}

/** Applies an edit of `original`, keeping any lines that sync added to `current` while the editor was open. */
export function applyNotesEdit(original: string, edited: string, current: string): string {
  const knownLines = new Set([...original.split('\n'), ...edited.split('\n')]);
  return appendLines(
    edited,
    current.split('\n').filter((line) => !knownLines.has(line)),
  );
}
