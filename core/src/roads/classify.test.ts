import { describe, expect, it } from 'vitest';
import { isBlockingBarrier } from './access';
import { classifyRoad } from './classify';

describe('classifyRoad', () => {
  it.each([
    [{ highway: 'primary', surface: 'asphalt', '4wd_only': 'recommended' }, '4wd', false, 'easy'],
    [{ highway: 'track', surface: 'sand', tracktype: 'grade2' }, '4wd', false, 'medium'],
    [{ highway: 'track', surface: 'gravel', smoothness: 'horrible' }, '4wd', false, 'hard'],
    [{ highway: 'track', surface: 'asphalt' }, 'sealed', false, 'easy'],
    [{ highway: 'trunk', surface: 'gravel' }, 'unsealed', false, null],
    [{ highway: 'track', tracktype: 'grade2' }, 'unsealed', false, 'easy'],
    [{ highway: 'primary', surface: 'laterite' }, 'unsealed', false, null],
    [{ highway: 'primary', surface: 'asphalt; gravel' }, 'unsealed', false, null],
    [{ highway: 'primary', surface: 'Dirt/Sand' }, '4wd', false, 'medium'],
    [{ highway: 'tertiary', surface: 'Asphalt;concrete:plates' }, 'sealed', false, 'easy'],
    [{ highway: 'track' }, '4wd', true, null],
    [{ highway: 'primary' }, 'sealed', true, null],
    [{ highway: 'residential' }, 'unsealed', true, null],
  ])('classifies rural %j as %s', (tags, surface, isSurfaceInferred, difficulty) => {
    expect(classifyRoad(tags, false)).toMatchObject({ surface, isSurfaceInferred, difficulty });
  });

  it('infers that an untagged urban street is sealed, but not an urban track', () => {
    expect(classifyRoad({ highway: 'residential' }, true).surface).toBe('sealed');
    expect(classifyRoad({ highway: 'track' }, true).surface).toBe('4wd');
  });

  it.each([
    [{}, 'unconfirmed'],
    [{ access: 'unknown' }, 'unconfirmed'],
    [{ access: 'no', motor_vehicle: 'yes' }, 'public'],
    [{ motor_vehicle: 'yes', motorcar: 'private' }, 'private'],
    [{ vehicle: 'agricultural;forestry' }, 'private'],
    [{ access: 'yes', smoothness: 'impassable' }, 'private'],
    [{ access: 'private;unknown' }, 'private'],
    [{ motor_vehicle: 'employees' }, 'private'],
    [{ access: 'private;permit' }, 'permit'],
    [{ access: 'permit' }, 'permit'],
    [{ access: 'residents' }, 'destination'],
    [{ access: 'customers' }, 'destination'],
    [{ access: 'management_vehicles' }, 'unconfirmed'],
    [{ access: 'private', motor_vehicle: 'unknown' }, 'private'],
  ])('gives a track with %j the access %s', (tags, expected) => {
    expect(classifyRoad({ highway: 'track', ...tags }, false).access).toBe(expected);
  });

  it('accepts a car ferry, and no footway, plaza or passenger ferry', () => {
    expect(classifyRoad({ route: 'ferry', motorcar: 'yes' }, false).highway).toBe('ferry');
    for (const tags of [{ highway: 'footway' }, { highway: 'service', area: 'yes' }, { route: 'ferry' }])
      expect(classifyRoad(tags, false)).toBeNull();
  });
});

it.each([
  [{ barrier: 'gate' }, false],
  [{ barrier: 'cattle_grid' }, false],
  [{ barrier: 'fence' }, true],
  [{ barrier: 'gate', locked: 'yes', access: 'yes' }, true],
  [{ barrier: 'gate', motor_vehicle: 'private' }, true],
  [{ barrier: 'bollard', access: 'yes' }, true],
  [{ barrier: 'bollard', motor_vehicle: 'yes' }, false],
])('isBlockingBarrier(%j) is %s', (tags, expected) => {
  expect(isBlockingBarrier(tags)).toBe(expected);
});
