import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';

import type { PushGateway } from '../contract/notifications';
import type { Database } from './db/connectDatabase';
import { createPoolScope, type DatabaseScope } from './db/scope';
import type { JobQueue } from './jobs/jobQueue';
import type { ClassroomSource } from './outside/classroomSource';
import type { IdentityProvider } from './outside/identityProvider';
import type { Mailer } from './outside/mailer';
import type { SheetSink } from './outside/sheetSink';
import type { ChangeSet } from './realtime/changeSet';
import type { Settings } from './settings';

type Dependencies = {
  settings: Settings;
  logger: Logger;
  now: () => Date;
  database: Database;
  jobs: JobQueue;
  identityProvider: IdentityProvider;
  mailer: Mailer | undefined;
  classroomSource: ClassroomSource | undefined;
  sheetSink: SheetSink | undefined;
  pushGateway: PushGateway | undefined;
};

/** One server's dependencies. As a DatabaseScope, it queries outside any transaction. */
export type ServerContext = Dependencies &
  DatabaseScope & { commits: EventEmitter<{ commit: [ChangeSet] }> };

export function createServerContext(dependencies: Dependencies): ServerContext {
  return {
    ...dependencies,
    ...createPoolScope(dependencies.database),
    commits: new EventEmitter(),
  };
}
