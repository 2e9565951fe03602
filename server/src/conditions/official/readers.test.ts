import polyline from '@mapbox/polyline';
import { describe, expect, test } from 'vitest';
import { geojsonReader } from './readers/geojson';
import { nswReader } from './readers/nsw';
import { qldReader } from './readers/qld';
import { saReader } from './readers/sa';
import { waReader } from './readers/wa';

describe('qld', () => {
  const parseEvent = (impact_subtype, { direction, ...fields } = {}) =>
    qldReader.parse({
      id: 1,
      event_type: 'Hazard',
      impact: { impact_type: 'Closures', impact_subtype, direction },
      duration: {},
      ...fields,
    });

  test.each([
    ['Road closed to all traffic', { effect: 'closed' }],
    ['Road closed to through traffic', { effect: 'closed' }],
    ['All lanes blocked', { effect: 'closed', isLaneClosure: false }],
    ['Restricted to high clearance vehicles only', { effect: 'four_wheel_drive_only' }],
    ['Subject to a 42.5 tonne GVM limit', { effect: 'load_limit', maxWeightKg: 42_500 }],
    ['One lane closed', { effect: 'caution', isLaneClosure: true }],
    ['Escorted convoys only', { effect: 'caution', note: 'Hazard. Escorted convoys only.' }],
  ])('reads impact_subtype "%s" as %j', (subtype, expected) => {
    expect(parseEvent(subtype)).toMatchObject(expected);
  });

  test('reads the direction, the times and HTML text', () => {
    const fields = {
      direction: 'Southbound',
      description: '<p>Deep &amp; <b>fast</b></p><script>alert(1)</script>\0',
      duration: { start: '2027-01-02T05:10:36.283868+10:00', end: null },
    };
    expect(parseEvent(null, fields)).toMatchObject({
      headingDeg: 180,
      note: 'Hazard. Closures. Deep & fast.',
      startsAt: '2027-01-01T19:10:36.283Z',
      endsAt: undefined,
    });
  });

  test('reads a nightly closure as a caution with its hours', () => {
    const duration = { recurrences: [{ startTime: '20:00', description: 'Weeknights 8pm to 5am' }] };
    expect(parseEvent('Road closed to all traffic', { duration })).toMatchObject({
      effect: 'caution',
      note: 'Hazard. Road closed to all traffic. Weeknights 8pm to 5am.',
    });
  });
});

describe('nsw', () => {
  const parseHazard = (impactedLanes, fields) =>
    nswReader.parse({ mainCategory: 'HAZARD', ended: false, roads: [{ impactedLanes }], ...fields });
  const createPeriods = (roadextent, startTime) => ({
    periods: [{ closureType: 'ROAD_CLOSURE', roadextent, fromDay: 'Every Day', startTime }],
  });

  test.each([
    [[{ extent: 'Closed', roadType: 'Bridge' }], {}, 'closed'],
    [[{ extent: 'Lanes closed' }], {}, 'caution'],
    [[{ extent: 'Closed', roadType: 'Off ramp' }], {}, 'caution'],
    [[], createPeriods('Closed', 'all day'), 'closed'],
    [[], createPeriods('Closed', '8:00pm'), 'caution'],
    [[], createPeriods('Affected', 'all day'), 'caution'],
  ])('reads impactedLanes %j with %j as %s', (lanes, fields, effect) => {
    expect(parseHazard(lanes, fields).effect).toBe(effect);
  });

  test('skips an ended hazard, and prefers encodedPolylines to the point', () => {
    const coordinates = [149.1, 149.2].map((lon) => [lon, -29.5]);
    const encodedPolylines = [{ coords: polyline.fromGeoJSON({ type: 'LineString', coordinates }) }];
    expect(parseHazard([], { ended: true })).toBeNull();
    expect(parseHazard([], { encodedPolylines })).toMatchObject({ lines: [coordinates], points: [] });
  });
});

test.each([
  [{ LOCATION_ID: 1, PLOT_TYPE: 'RD_CLOSURE' }, 'closed'],
  [{ LOCATION_ID: 1, PLOT_TYPE: 'RD_DETOUR' }, undefined],
  [{ LOCATION_ID: 1, PLOT_TYPE: 'RD_OTHER' }, 'caution'],
  [{ ROADWORKS_AND_INCIDENTS_ID: '1', REC_TYPE: 'INCIDENT', NO_LANES_CLOSED: 'Closure' }, 'closed'],
  [{ ROADWORKS_AND_INCIDENTS_ID: '1', REC_TYPE: 'INCIDENT', NO_LANES_CLOSED: 'One Lane' }, 'caution'],
])('sa reads %j as %s', (properties, effect) => {
  expect(saReader.parse(properties)?.effect).toBe(effect);
});

test('sa reads times as Adelaide wall-clock times, in and out of daylight saving', () => {
  const times = { START_DATE: Date.UTC(2027, 0, 15, 8), END_DATE: Date.UTC(2027, 6, 1, 20) };
  expect(
    saReader.parse({ ...times, LOCATION_ID: 1, PLOT_TYPE: 'RD_CLOSURE', LOCAL_ROAD_NAME: 'MAIL ROAD' }),
  ).toMatchObject({
    roadName: 'Mail Road',
    startsAt: '2027-01-14T21:30:00.000Z',
    endsAt: '2027-07-01T10:30:00.000Z',
  });
});

test.each([
  [{ ClosureTyp: 'Road closed' }, 'closed'],
  [{ ClosureTyp: '', TrafficCon: 'Road Closure' }, 'closed'],
  [{ ClosureTyp: 'Road open with caution', TrafficCon: 'Road Closure' }, 'caution'],
  [{ ClosureTyp: 'Road closed to trucks' }, 'caution'],
  [{ TrafficCon: 'All Lanes Open' }, 'caution'],
  [{ ClosureTyp: 'Road closed', publishExt: 'No' }, undefined],
])('wa reads %j as %s', (properties, effect) => {
  expect(waReader.parse({ Id: 1, IncidentTy: 'Flooding', ...properties })?.effect).toBe(effect);
});

test.each([
  [
    { effect: ' Closed ', endsAt: '2027-01-31' },
    { effect: 'closed', endsAt: '2027-01-31T13:59:59.000Z' },
  ],
  [{ effect: '4WD only', startsAt: null }, { effect: 'four_wheel_drive_only' }],
  [{ effect: 'no-towing' }, { effect: 'no_towing' }],
  [
    { effect: 'Permit holders', note: 'Ask first' },
    { effect: 'caution', note: 'Permit holders. Ask first.' },
  ],
])('geojson reads %j as %j', (properties, expected) => {
  expect(geojsonReader.parse(properties)).toMatchObject(expected);
});
