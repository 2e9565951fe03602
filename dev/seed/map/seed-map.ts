import type { StorageContext } from '@saltbush/server/context';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { buildSampleMap } from './build-map';
import { readSeedData } from './seed-data';

export const SAMPLE_ATTRIBUTION = 'Sample map – not for travel';

export async function seedMap(context: StorageContext): Promise<void> {
  const { points, lines } = await buildSampleMap(await readSeedData());
  const features = [
    ...points.map(({ position, tags }) => ({ point: position, tags })),
    ...lines.map(({ positions, tags }) => ({ line: positions, tags })),
  ];
  await importFixtureMap(context, features, { attribution: SAMPLE_ATTRIBUTION });
}
