// The server's dev entry point: the production server with local services, and the Expo dev server.
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import QRCode from 'qrcode';

import { spawnExpo } from '../scripts/runExpo';
import { runUntilSignal } from '../server/runUntilSignal';
import { startServer } from '../server/startServer';
import { jsonClassroomSource } from './classroom/jsonClassroomSource';
import { consoleMailer } from './consoleMailer';
import { createCsvSheetSink } from './csvSheetSink';
import { parseDevOptions } from './devOptions';
import { LOCAL_CLIENT, startLocalIssuer } from './issuer/startLocalIssuer';
import { getDevDatabaseUrl } from './postgres';
import { prepareDevDatabase } from './prepareDevDatabase';
import { startRecordingPushGateway } from './push/recordingPushGateway';
import { CHOOSER_ACCOUNTS, SAMPLE_SETTINGS } from './sampleSchool/people';
import { seedSampleSchool } from './sampleSchool/seedSampleSchool';

async function assertPortFree(host: string, port: number): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((error: Error) => {
    throw new Error(
      `Cannot listen on ${host}:${port}. Is Upnod already running? (${error.message})`,
    );
  });
  await once(probe.close(), 'close');
}

async function startDev(): Promise<{ close(): Promise<void> }> {
  const { lanAddress, ports } = parseDevOptions();
  const host = lanAddress ?? '127.0.0.1';
  for (const port of Object.values(ports)) await assertPortFree(host, port);

  const expoGoUrl = `exp://${host}:${ports.app}`;
  const env = {
    ...LOCAL_CLIENT,
    ...SAMPLE_SETTINGS,
    DATABASE_URL: getDevDatabaseUrl(),
    PUBLIC_URL: `http://${host}:${ports.server}`,
    WEB_APP_URL: `http://localhost:${ports.app}`,
    NATIVE_RETURN_URL: `${expoGoUrl}/--/auth-return`,
    LOG_LEVEL: 'warn',
  };

  const issuer = await startLocalIssuer({ host, port: ports.issuer, accounts: CHOOSER_ACCOUNTS });
  await prepareDevDatabase(env.DATABASE_URL, () => {
    console.log('Filling the sample school. This happens once.');
    return seedSampleSchool(env, issuer);
  });

  const server = await startServer(
    { ...env, HOST: host, PORT: String(ports.server) },
    {
      issuer: issuer.url,
      pushGateway: await startRecordingPushGateway(host, ports.push),
      mailer: consoleMailer,
      classroomSource: jsonClassroomSource,
      sheetSink: createCsvSheetSink(path.join(__dirname, 'output', 'scores.csv')),
    },
  );

  const hostFlag = host.startsWith('127.') ? '--localhost' : '--lan';
  const expo = spawnExpo(['start', 'dev', hostFlag, '--port', String(ports.app)], {
    // Metro cannot serve a lazy bundle from outside its project, which is dev/.
    EXPO_NO_METRO_LAZY: '1',
    EXPO_PUBLIC_SERVER_URL: env.PUBLIC_URL,
    EXPO_PUBLIC_DEV_PUSH_URL: `http://${host}:${ports.push}`,
    ...(lanAddress && { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress }),
  });
  process.on('exit', () => expo.kill());
  expo.on('exit', () => process.emit('SIGTERM'));

  if (lanAddress) {
    console.log(await QRCode.toString(expoGoUrl, { type: 'terminal', small: true }));
    console.log(`Scan this with Expo Go, or enter ${expoGoUrl}`);
  }
  console.log(`\nOpen ${env.WEB_APP_URL} to use Upnod. Ctrl-C stops everything.\n`);
  return server;
}

void runUntilSignal(startDev);
