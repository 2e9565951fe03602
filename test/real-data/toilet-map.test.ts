import { readToiletMap } from '@saltbush/server/pois/toilet-map';
import { expect, test } from 'vitest';
import { getRealDataPath } from '../support/map-fixture';

test('reads the 25,204 open facilities of the published Toilet Map, of which 1,403 have a dump point', async () => {
  const facilities = await readToiletMap(getRealDataPath('places/toilet-map.csv'));
  expect(facilities).toHaveLength(25_204);
  expect(facilities.filter(({ hasDumpPoint }) => hasDumpPoint)).toHaveLength(1_403);
});
