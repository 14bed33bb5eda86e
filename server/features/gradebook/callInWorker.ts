import { Piscina } from 'piscina';

const WORKER_MEMORY_MEGABYTES = 256;
const WORKER_TIMEOUT_MS = 30_000;

/**
 * Calls one export of a library on another thread. An upload then cannot stall other requests,
 * and one that exhausts the thread's memory rejects instead of ending the process.
 */
export async function callInWorker<Result>(
  moduleName: string,
  exportName: string,
  argument: unknown,
): Promise<Result> {
  const pool = new Piscina({
    filename: require.resolve(moduleName),
    name: exportName,
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_MEMORY_MEGABYTES },
  });
  try {
    return await pool.run(argument, { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) });
  } finally {
    await pool.destroy();
  }
}
