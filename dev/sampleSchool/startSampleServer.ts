import { startServer } from '../../server/startServer';
import { jsonClassroomSource } from '../classroom/jsonClassroomSource';
import { findFreePort } from '../findFreePort';
import { LOCAL_CLIENT, startLocalIssuer, type LocalIssuer } from '../issuer/startLocalIssuer';
import { createTemporaryDatabase } from '../temporaryDatabase';
import { SAMPLE_SETTINGS } from './people';
import { seedSampleSchool } from './seedSampleSchool';

export type SampleServer = { url: string; issuer: LocalIssuer; close(): Promise<void> };

/** Serves the built web app over a temporary copy of the sample school. */
export async function startSampleServer(): Promise<SampleServer> {
  const [database, issuer] = await Promise.all([createTemporaryDatabase(), startLocalIssuer()]);
  const env = {
    ...LOCAL_CLIENT,
    ...SAMPLE_SETTINGS,
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://127.0.0.1',
  };
  await seedSampleSchool(env, issuer);

  const port = await findFreePort();
  const server = await startServer(
    { ...env, PORT: String(port), PUBLIC_URL: `${env.PUBLIC_URL}:${port}`, LOG_LEVEL: 'error' },
    { issuer: issuer.url, classroomSource: jsonClassroomSource },
  );

  return {
    url: server.url,
    issuer,
    close: async () => {
      await server.close();
      await Promise.all([database.drop(), issuer.close()]);
    },
  };
}
