import pLimit from 'p-limit';
import type { StorageContext } from '../context';
import { createPool } from '../database/connection';
import type { MapVersion } from '../map-data/versions';
import { summarizeTileSources, summarizeTrackSources } from '../offline/base-manifest';
import { buildChunkManifest } from '../offline/build-manifest';
import { createManifestTables } from '../offline/manifest-tables';
import { readRoadNetwork } from '../road-network/road-network';
import { defineWorkerPool } from '../workers/worker-pool';
import { configureSession, type ImportSession, runSqlFile } from './import-session';
import { stageDrawnRoads, writeRoadAnnotations } from './roads/analyse-roads';
import { buildRoadHierarchy } from './roads/road-hierarchy';
import type * as tasks from './worker';

const SESSION_COUNT = 4;

type Step = Promise<unknown>;

const importWorkers = defineWorkerPool<typeof tasks>({
  moduleUrl: new URL('./worker.ts', import.meta.url),
  maxThreadCount: 2,
  tasksPerThread: 1,
  hasLargeHeap: true,
});

/** Runs each step as soon as its dependencies have finished. After a failure, no further step starts. */
class StepScheduler {
  private readonly steps: Step[] = [];
  private readonly errors: unknown[] = [];
  private readonly sessionPool;
  /** A step can wait for a session much longer than the pool's connection timeout. */
  private readonly sessionQueue = pLimit(SESSION_COUNT);

  constructor(
    private readonly context: StorageContext,
    private readonly map: MapVersion,
    private readonly onProgress: (message: string) => void,
  ) {
    this.sessionPool = createPool(context.config.databaseUrl, SESSION_COUNT);
  }

  addStep<Result>(message: string, dependencies: Step[], action: () => Promise<Result>): Promise<Result> {
    const step = Promise.all(dependencies).then(() => {
      if (this.errors.length > 0) throw this.errors[0];
      this.onProgress(message);
      return action();
    });
    this.steps.push(step.catch((error: unknown) => this.errors.push(error)));
    return step;
  }

  addSessionStep(message: string, dependencies: Step[], action: (session: ImportSession) => Step): Step {
    return this.addStep(message, dependencies, () =>
      this.sessionQueue(async () => {
        const session = await this.sessionPool.connect();
        try {
          await configureSession(session, this.map);
          await action(session);
        } finally {
          session.release();
        }
      }),
    );
  }

  /** A file is one transaction, so it indexes and analyses only tables that no concurrent step writes. */
  addSqlStep(message: string, dependencies: Step[], fileName: string): Step {
    return this.addSessionStep(message, dependencies, (session) =>
      runSqlFile(session, `sql/${fileName}.sql`),
    );
  }

  addWorkerStep(message: string, dependencies: Step[], name: tasks.BuilderName): Step {
    return this.addStep(message, dependencies, () =>
      importWorkers.runTask('runBuilder', name, this.context.config, this.map),
    );
  }

  /** Rejects with the first error, but only once no step is running, so that the caller can remove the version. */
  async waitForSteps(): Promise<void> {
    await Promise.all(this.steps);
    await this.sessionPool.end();
    if (this.errors.length > 0) throw this.errors[0];
  }
}

/** Loads the threads of `runBuildSteps`, which takes over a second, ahead of their first tasks. */
export function loadBuildThreads(): Promise<void> {
  return importWorkers.loadAllThreads();
}

/** Derives every table and file of `map` from its staging tables. A step depends on those whose tables it reads. */
export function runBuildSteps(
  context: StorageContext,
  map: MapVersion,
  onProgress: (message: string) => void,
): Promise<void> {
  const { database } = context;
  const steps = new StepScheduler(context, map, onProgress);

  const areas = steps.addSqlStep('Assembling areas', [], 'areas');
  const urbanCells = steps.addSqlStep('Finding urban areas', [], 'urban-cells');
  const towns = steps.addSqlStep('Building states and towns', [areas], 'gazetteer');
  const roadNames = steps.addSqlStep('Grouping named roads', [towns], 'road-names');
  const roadRegions = steps.addSqlStep('Locating roads', [towns, urbanCells], 'road-regions');
  const roads = steps.addSqlStep('Building roads', [roadNames, roadRegions], 'roads');
  const roadNodes = steps.addSqlStep('Building gates and fords', [roads], 'road-nodes');
  const roadIndexes = steps.addSqlStep('Indexing roads', [roads], 'road-indexes');
  const tracks = steps.addSqlStep('Building tracks', [roads], 'tracks');
  const pois = steps.addSqlStep('Building POIs', [towns], 'pois');
  const places = steps.addSqlStep('Building places and addresses', [towns], 'points');

  const areaTiles = steps.addSqlStep('Generalising land and water', [areas], 'tile-areas');
  const lineTiles = steps.addSqlStep('Generalising rivers and railways', [towns], 'tile-lines');
  const pointTiles = steps.addSqlStep('Ranking labels and POIs', [pois, places, roadNodes], 'tile-points');
  const hierarchy = steps.addStep('Analysing roads', [roadNodes], async () =>
    buildRoadHierarchy(await readRoadNetwork(database, map)),
  );
  const drawnRoads = steps.addSessionStep('Joining road lines', [hierarchy], async (session) =>
    stageDrawnRoads(session, await hierarchy),
  );
  const roadTiles = steps.addSqlStep('Generalising roads', [drawnRoads], 'tile-roads');
  const annotations = steps.addSessionStep('Labelling roads', [drawnRoads, pointTiles], async (session) =>
    writeRoadAnnotations(session, map, await hierarchy),
  );
  const tiles = [areaTiles, lineTiles, roadTiles, annotations];
  steps.addSqlStep('Indexing tiles', tiles, 'tile-indexes');

  const poiRoads = [pois, roadNodes, roadIndexes];
  const poiDetails = steps.addWorkerStep('Building POI details', poiRoads, 'buildPoiDetails');
  const graphs = steps.addWorkerStep('Building routing graphs', poiRoads, 'buildRoutingGraphs');
  const search = steps.addWorkerStep(
    'Building the search index',
    [poiDetails, tracks, annotations],
    'buildSearchIndex',
  );

  const chunks = steps.addStep('Listing download chunks', [tracks, pois, places], () =>
    createManifestTables(database, map),
  );
  const tileSources = steps.addStep('Measuring tiles', [chunks, ...tiles], () =>
    summarizeTileSources(database, map),
  );
  const trackSources = steps.addStep('Measuring tracks', [chunks, roadIndexes, annotations], () =>
    summarizeTrackSources(database, map),
  );
  steps.addStep('Building the download manifest', [tileSources, trackSources, search, graphs], () =>
    buildChunkManifest(context, map),
  );
  return steps.waitForSteps();
}
