import { Piscina } from 'piscina';

const WORKER_MEMORY_MEGABYTES = 256;
const WORKER_TIMEOUT_MS = 30_000;

const pool = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
  resourceLimits: { maxOldGenerationSizeMb: WORKER_MEMORY_MEGABYTES },
});

/**
 * Calls one export of a library on another thread. An upload then cannot stall other requests,
 * and one that exhausts the thread's memory rejects instead of ending the process.
 */
export function callInWorker<Result>(
  moduleName: string,
  exportName: string,
  argument: unknown,
): Promise<Result> {
  return pool.run(argument, {
    filename: require.resolve(moduleName),
    name: exportName,
    signal: AbortSignal.timeout(WORKER_TIMEOUT_MS),
  }) as Promise<Result>;
}
