import { once } from 'node:events';

/** Starts a service, closes it on SIGTERM or SIGINT, and exits with status 1 if either fails. */
export async function runUntilSignal(
  start: () => Promise<{ close(): Promise<void> }>,
): Promise<void> {
  try {
    const service = await start();
    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    await service.close();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
