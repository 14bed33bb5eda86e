import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { onTestFinished } from 'vitest';

import { findFreePort } from '../../dev/findFreePort';
import { spawnServer } from '../../dev/serverProcess';
import { bundleServer } from '../../scripts/bundleServer';
import { createEnvironment, START_TIME } from '../support/testServer';

// One second is an hour, so that daily limits do not end a load.
const DEFAULT_CLOCK_SPEED = 3600;

/** An empty database, and a way to run real server processes on it. `url` survives restarts. */
export async function createDeployment({ clockSpeed = DEFAULT_CLOCK_SPEED } = {}) {
  const environment = await createEnvironment();
  const port = await findFreePort();
  const [scriptPath, submissionsPath] = ['js', 'json'].map(
    (extension) => `.cache/fault-${randomUUID()}.${extension}`,
  );
  await bundleServer('test/faults/serverEntry.ts', scriptPath);

  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
    await Promise.all([
      environment.dispose(),
      rm(scriptPath),
      rm(submissionsPath, { force: true }),
    ]);
  });

  const env = {
    ...environment.env,
    PORT: String(port),
    ISSUER_URL: environment.issuer.url,
    SUBMISSIONS_FILE: submissionsPath,
    CLOCK_START: START_TIME,
    CLOCK_SPEED: String(clockSpeed),
    REAL_START: String(Date.now()),
  };

  return {
    ...environment,
    url: `http://127.0.0.1:${port}`,
    setSubmissions: (submissions) => writeFile(submissionsPath, JSON.stringify(submissions)),
    async startProcess(overrides = {}) {
      const serverProcess = await spawnServer(scriptPath, { env: { ...env, ...overrides } });
      processes.push(serverProcess);
      return serverProcess;
    },
  };
}
