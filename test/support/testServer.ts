import { createApiClient } from '../../dev/apiClient';
import { LOCAL_CLIENT, startLocalIssuer } from '../../dev/issuer/startLocalIssuer';
import { runSql } from '../../dev/postgres';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase';
import { startServer } from '../../server/startServer';

export const START_TIME = '2027-01-07T12:00:00Z';
const ADMIN_EMAIL_COUNT = 300;

function createClock() {
  let time = new Date(START_TIME);
  return {
    now: () => time,
    set: (isoTime) => (time = new Date(isoTime)),
    advanceHours: (hours) => (time = new Date(time.getTime() + hours * 3_600_000)),
  };
}

/** Creates an empty database and an issuer, and the settings that point a server at them. */
export async function createEnvironment() {
  const [database, issuer] = await Promise.all([createTemporaryDatabase(), startLocalIssuer()]);
  const adminEmails = Array.from(
    { length: ADMIN_EMAIL_COUNT },
    (_, index) => `admin${index}@school.example`,
  );
  return {
    issuer,
    env: {
      ...LOCAL_CLIENT,
      DATABASE_URL: database.url,
      PUBLIC_URL: 'http://upnod.school.example',
      SCHOOL_DOMAINS: 'school.example',
      ADMIN_EMAILS: adminEmails.join(','),
      PORT: '0',
      // Small, so that a query which escapes its transaction stalls a concurrency test.
      DATABASE_POOL_SIZE: '5',
    },
    takeAdminEmail: () => adminEmails.pop(),
    query: (sql, values?) => runSql(database.url, sql, values),
    dispose: () => Promise.all([database.drop(), issuer.close()]),
  };
}

/** Starts the real server in this process, with its own database and a settable clock. */
export async function startTestServer({ env = {}, parts = {} } = {}) {
  const environment = await createEnvironment();
  const clock = createClock();
  const logLines = [];
  const pushes = [];

  const startInstance = (extraParts = {}) =>
    startServer(
      { ...environment.env, ...env },
      {
        issuer: environment.issuer.url,
        now: clock.now,
        logDestination: { write: (line) => logLines.push(line) },
        pushGateway: {
          register: async () => {},
          send: async (userId, title, body) => void pushes.push({ userId, title, body }),
        },
        ...parts,
        ...extraParts,
      },
    );
  const instance = await startInstance();

  return {
    ...environment,
    url: instance.url,
    anonymous: createApiClient(instance.url),
    clock,
    logLines,
    pushes,
    startInstance,
    close: async () => {
      await instance.close();
      await environment.dispose();
    },
  };
}
