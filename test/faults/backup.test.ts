import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../dev/temporaryDatabase';
import { payHomework } from '../support/actions';
import { auditDatabase } from '../support/audit';
import { createClassroom } from '../support/builders';
import { createDeployment } from './deployment';
import { listStoredWrites, startWriteLoad } from './writeLoad';

/** Runs the line of the school's guide that starts with `program`. */
async function runDocumentedCommand(program, databaseUrl, cwd) {
  const guide = await readFile('docs/running.md', 'utf8');
  const command = guide.split('\n').find((line) => line.startsWith(`${program} `));
  await promisify(exec)(command, { cwd, env: { ...process.env, DATABASE_URL: databaseUrl } });
}

test('a backup taken under load restores to a working, consistent school', async () => {
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'upnod-backup-'));
  const restored = await createTemporaryDatabase();
  onTestFinished(() => Promise.all([restored.drop(), rm(backupDirectory, { recursive: true })]));
  const deployment = await createDeployment();
  const serverProcess = await deployment.startProcess();
  const classroom = await createClassroom(deployment, { students: 10 });

  const load = await startWriteLoad(classroom);
  await expect.poll(() => load.acknowledged.length).toBeGreaterThan(200);
  const acknowledgedBeforeBackup = [...load.acknowledged];
  await runDocumentedCommand('pg_dump', deployment.env.DATABASE_URL, backupDirectory);
  await load.stop();
  await serverProcess.stop();

  await runDocumentedCommand('pg_restore', restored.url, backupDirectory);
  await deployment.startProcess({ DATABASE_URL: restored.url });

  expect(await payHomework(classroom, classroom.students)).toEqual({ paidCount: 10 });
  expect(await listStoredWrites(restored.url)).toEqual(
    expect.arrayContaining(acknowledgedBeforeBackup),
  );
  expect(await auditDatabase(restored.url)).toEqual({});
});
