import { expect, test } from 'vitest';
import { emergencyFormSchema, toEmergencyForm } from './emergency-details';

const parseDueTime = (dueTime) =>
  emergencyFormSchema.safeParse({ ...toEmergencyForm({}), dueDate: '2027-07-19', dueTime });

test.each([
  ['18:30', '18:30'],
  ['0630', '06:30'],
  ['6 pm', '18:00'],
  [' 6.30 P.M.', '18:30'],
  ['12am', '00:00'],
])('reads the due time %j as %s', (text, expected) => {
  expect(toEmergencyForm(parseDueTime(text).data)).toMatchObject({
    dueDate: '2027-07-19',
    dueTime: expected,
  });
});

test.each(['6', '6:30', '130', '25:00', 'dusk', ''])(
  'rejects the ambiguous or invalid due time %j',
  (text) => {
    expect(parseDueTime(text).error.issues).toMatchObject([
      { path: ['dueTime'], message: 'Enter a time like 6 pm or 18:00' },
    ]);
  },
);
