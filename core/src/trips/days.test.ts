import { expect, test } from 'vitest';
import { createDrive, MARREE } from '../testing/gps-simulation';
import { listTripDays } from './days';
import { createSections } from './track-sections';
import { chooseDetailLevels, summarizeTrack } from './track-summary';

const DAY_S = 86_400;
/** Solar midnight at Marree, in seconds from the first fix's time. */
const MIDNIGHT_S = Math.round(DAY_S - MARREE.lon * 240);
const summarizeSegments = (...segments) => summarizeTrack(segments.map(createSections));

test('splits a track at solar midnight without losing a step', () => {
  const { days, lines, statistics } = summarizeSegments(createDrive(MIDNIGHT_S - 100, 301, -2_000));
  expect(days).toMatchObject([
    { date: '2026-07-01', lineIndexes: [0], distanceM: expect.closeTo(1_980, 0), movingDurationS: 99 },
    { date: '2026-07-02', lineIndexes: [1], distanceM: expect.closeTo(4_020, 0), movingDurationS: 201 },
  ]);
  expect(lines[0].at(-1)).toEqual(lines[1][0]);
  expect(statistics).toMatchObject({ pointCount: 301, durationS: 300 });
});

test('assigns notes, photos and waypoints to their days, and adds a day that has no track', () => {
  const { days } = summarizeSegments(createDrive(0, 11), createDrive(3 * DAY_S, 11, 200));
  const createWaypoint = (name, createdAt, hasTime = true) => ({ ...MARREE, name, createdAt, hasTime });
  const content = {
    notes: 'Permit 42\n1 Jul 2026, 17:05 – Gate shut\nKey at the homestead\n\nPack more ice',
    // 07:30 on 2 July in South Australia.
    photos: [{ takenAt: '2026-07-01T22:00:00Z', lon: null }],
    waypoints: [
      createWaypoint('Planned', '2026-06-01T02:00:00Z'),
      createWaypoint('Imported', '2026-07-01T02:00:00Z', false),
      createWaypoint('Bore', '2026-07-04T02:00:00Z'),
      createWaypoint('Added at home', '2026-07-09T02:00:00Z'),
    ],
  };
  expect(listTripDays(days, content)).toMatchObject([
    {
      ordinal: 1,
      notes: [{ time: '17:05', text: 'Gate shut\nKey at the homestead' }],
      photos: [],
      waypoints: [],
    },
    { ordinal: 2, date: '2026-07-02', distanceM: 0, end: days[0].end, photos: content.photos },
    { ordinal: 4, waypoints: [{ name: 'Bore' }] },
  ]);
});

test('draws a long track within its vertex budget, and its latest sections in full detail', () => {
  const outlines = Array(500).fill({ vertexCounts: [1_000, 100, 30, 10, 3] });
  expect(chooseDetailLevels(outlines).lineLevels).toEqual([...Array(497).fill(2), 0, 0, 0]);
  expect(new Set(chooseDetailLevels(outlines, 'thumbnail').lineLevels)).toEqual(new Set([4]));
});
