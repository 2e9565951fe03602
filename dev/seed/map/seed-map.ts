import path from 'node:path';
import type { StorageContext } from '@saltbush/server/context';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { writeBlueMarbleArchive } from '../raster/blue-marble';
import { runInTemporaryDirectory } from '../temporary-directory';
import { writeHgtFiles } from '../terrain/build-terrain';
import type { SampleMap } from './build-map';

export const SAMPLE_ATTRIBUTION = 'Sample map – not for travel';

/** Writes the sample map as an OSM PBF file, SRTM tiles and an imagery archive, and imports them as a real extract is. */
export async function seedMap(
  context: StorageContext,
  { points, lines, sampleHeight }: SampleMap,
): Promise<void> {
  const features = [
    ...points.map(({ position, tags }) => ({ point: position, tags })),
    ...lines.map(({ positions, tags }) => ({ line: positions, tags })),
  ];
  await runInTemporaryDirectory(async (directory) => {
    const imageryPath = path.join(directory, 'blue-marble.pmtiles');
    await writeBlueMarbleArchive(imageryPath);
    await writeHgtFiles(directory, sampleHeight);
    await importFixtureMap(context, features, {
      elevationDirectory: directory,
      imageryPath,
      attribution: SAMPLE_ATTRIBUTION,
    });
  });
}
