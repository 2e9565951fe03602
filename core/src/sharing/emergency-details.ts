import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';
import { type EmergencyDetails, emergencyDetailsSchema } from '../api/sharing';
import { formatIsoDate } from '../format/dates';

export const NO_ALARM_MESSAGE =
  'Nobody is watching this trip, and Saltbush won’t tell anyone if it’s overdue. If you’re worried, call the police on 131 444, or 000 in an emergency.';

/** "6:30" is not among them, because it could be morning or evening. */
const TIME_FORMATS = ['h:mma', 'ha', 'HHmm'];

function parseTime(text: string): string | undefined {
  const compact = text
    .replace(/\s|\.(?!\d)/g, '')
    .replace('.', ':')
    .replace(/^(\d\d):(\d\d)$/, '$1$2');
  if (/^\d{1,3}$/.test(compact)) return undefined;
  const time = TIME_FORMATS.map((pattern) => parse(compact, pattern, 0)).find(isValid);
  return time && format(time, 'HH:mm');
}

/** The due date and time are in the device's time zone. */
export const emergencyFormSchema = emergencyDetailsSchema
  .omit({ dueBackAt: true })
  .extend({
    dueDate: z.string().nullable(),
    dueTime: z.string().transform(parseTime).pipe(z.string('Enter a time like 6 pm or 18:00')),
    peopleCount: z
      .string()
      .transform((text) => (text.trim() ? Number(text) : null))
      .pipe(emergencyDetailsSchema.shape.peopleCount),
  })
  .transform(({ dueDate, dueTime, ...details }): EmergencyDetails => ({
    ...details,
    dueBackAt: dueDate && new Date(`${dueDate}T${dueTime}:00`).toISOString(),
  }));

export function toEmergencyForm({
  dueBackAt,
  peopleCount,
  ...details
}: Partial<EmergencyDetails>): z.input<typeof emergencyFormSchema> {
  return {
    ...{ vehicle: '', registration: '', communications: '', overdueInstructions: '' },
    ...details,
    dueDate: dueBackAt ? formatIsoDate(dueBackAt) : null,
    dueTime: dueBackAt ? format(dueBackAt, 'HH:mm') : '18:00',
    peopleCount: String(peopleCount ?? ''),
  };
}

/** The details that were given, as labels and values. The due time names the reader's time zone. */
export function listEmergencyFacts(details: EmergencyDetails): [label: string, value: string][] {
  const facts: [string, string][] = [
    ['Due back', details.dueBackAt ? format(details.dueBackAt, 'EEE d MMM yyyy, HH:mm (O)') : ''],
    ['If overdue', details.overdueInstructions],
    ['Vehicle', details.vehicle],
    ['Registration', details.registration],
    ['People', String(details.peopleCount ?? '')],
    ['Beacon or sat phone', details.communications],
  ];
  return facts.filter(([, value]) => value);
}
