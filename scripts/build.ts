// Builds the production web app and server into `dist`.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { PROJECT_ROOT } from '../server/settings';
import { bundleServer } from './bundleServer';
import { runExpo } from './runExpo';

const WEB_DIRECTORY = path.join(PROJECT_ROOT, 'dist', 'web');
const COMPRESSIBLE_FILE = /\.(js|css|ttf)$/;

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function buildRelease(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'server-entry': { type: 'string', default: 'server/main.ts' },
      'keep-cache': { type: 'boolean' },
    },
  });

  // Metro's cache retains EXPO_PUBLIC_* values from earlier builds.
  const cacheArgs = values['keep-cache'] ? [] : ['--clear'];
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIRECTORY, ...cacheArgs], {
    EXPO_PUBLIC_SERVER_URL: '',
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
    EXPO_UNSTABLE_TREE_SHAKING: '1',
  });

  const files = await readdir(WEB_DIRECTORY, { recursive: true });
  await Promise.all(
    files
      .filter((file) => COMPRESSIBLE_FILE.test(file))
      .map((file) => compressFile(path.join(WEB_DIRECTORY, file))),
  );
  await bundleServer(values['server-entry'], 'dist/server.js');
}

void buildRelease();
