import { buildWebApp } from '../../scripts/web-app';
import { prepareMapFixture } from './map-fixture';

/** WEB_BUILDS lists the projects to export first; set it to an empty string to reuse the last exports. */
export default async function setUpTests({ metadata: { mapData } }) {
  const projects =
    process.env.WEB_BUILDS?.split(',').filter(Boolean) ??
    (mapData === 'seed' ? ['mobile', 'dev'] : ['mobile']);
  const [removeFixture] = await Promise.all([
    prepareMapFixture(mapData),
    ...projects.map((project) => buildWebApp(project)),
  ]);
  return removeFixture;
}
