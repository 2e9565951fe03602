import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 600_000;
/** Under a limit of 2 GB or more, V8 lets a heap grow to four times its live size between collections. */
const HEAP_LIMITS = { maxOldGenerationSizeMb: 1_536, maxYoungGenerationSizeMb: 24 };

type TaskModule = Record<string, (...parameters: never[]) => Promise<unknown>>;

interface WorkerPoolOptions {
  /** Each exported function of this module is a task. Parameters and results are structured clones. */
  moduleUrl: URL;
  maxThreadCount: number;
  tasksPerThread: number;
  /** Lowers the threads' scheduling priority, so that they cannot starve the event loop. */
  niceIncrement?: number;
  /** Disables HEAP_LIMITS. */
  hasLargeHeap?: boolean;
}

interface WorkerPool<Tasks extends TaskModule> {
  /** Loads one thread, which takes about a second, ahead of the first task. */
  startThread: () => void;
  /**
   * Before first use, loads every thread and fixes the pool at that size. A growing pool delays requests, because
   * Piscina assigns a task to a thread that is still loading in preference to an idle one.
   */
  loadAllThreads: () => Promise<void>;
  runTask: <Name extends keyof Tasks>(
    name: Name,
    ...parameters: Parameters<Tasks[Name]>
  ) => ReturnType<Tasks[Name]>;
}

function createPool(options: WorkerPoolOptions, hasFixedSize: boolean): Piscina {
  // One core is left for the event loop.
  const maxThreads = Math.max(1, Math.min(options.maxThreadCount, availableParallelism() - 1));
  return new Piscina({
    filename: new URL('./worker-entry.js', import.meta.url).href,
    workerData: { moduleUrl: options.moduleUrl.href },
    execArgv: [],
    minThreads: hasFixedSize ? maxThreads : 1,
    maxThreads,
    concurrentTasksPerWorker: options.tasksPerThread,
    ...(!options.hasLargeHeap && { resourceLimits: HEAP_LIMITS }),
    // Only Linux has a priority for each thread. Elsewhere this would apply to the whole process.
    niceIncrement: process.platform === 'linux' ? (options.niceIncrement ?? 0) : 0,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A thread that blocks in Atomics.wait between tasks neither closes its sockets nor collects garbage.
    atomics: 'disabled',
  });
}

/** The pool starts on first use and serves the whole process. Its idle threads do not keep the process alive. */
export function defineWorkerPool<Tasks extends TaskModule>(options: WorkerPoolOptions): WorkerPool<Tasks> {
  let pool: Piscina | undefined;
  const getPool = (): Piscina => (pool ??= createPool(options, false));
  return {
    startThread: getPool,
    async loadAllThreads() {
      const fixedPool = (pool ??= createPool(options, true));
      // Each of these empty tasks goes to a different idle thread.
      await Promise.all(fixedPool.threads.map(() => fixedPool.run(null)));
    },
    runTask: (name, ...parameters) => getPool().run({ name, parameters }) as ReturnType<Tasks[typeof name]>,
  };
}
