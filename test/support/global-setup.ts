import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { buildWebApp } from '../../scripts/web-app';
import { prepareMapFixture } from './map-fixture';

/** WEB_BUILDS lists the projects to export first; set it to an empty string to reuse the last exports. */
export default async function setUpTests({ metadata: { mapData } }) {
  const projects =
    process.env.WEB_BUILDS?.split(',').filter(Boolean) ??
    (mapData === 'seed' ? ['mobile', 'dev'] : ['mobile']);
  // With more tasks than cores, the long production export would be slowed and then finish alone.
  const limit = pLimit(availableParallelism());
  const builds = projects.map((project) => limit(buildWebApp, project));
  const [removeFixture] = await Promise.all([limit(prepareMapFixture, mapData), ...builds]);
  return removeFixture;
}
