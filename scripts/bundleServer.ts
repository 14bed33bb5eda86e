import { build } from 'esbuild';

import { PROJECT_ROOT } from '../server/settings';

/** Bundles a server entry point. `outputFile` must be one directory below the project root. */
export async function bundleServer(entryFile: string, outputFile: string): Promise<void> {
  await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
}
