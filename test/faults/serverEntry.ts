// The production server, with a file as its classroom source and a clock that runs fast.
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { runUntilSignal } from '../../server/runUntilSignal';
import { startServer } from '../../server/startServer';

const {
  ISSUER_URL,
  SUBMISSIONS_FILE,
  CLOCK_START,
  CLOCK_SPEED,
  REAL_START,
  MAIL_DELAY_MS = 0,
} = process.env;

void runUntilSignal(() =>
  startServer(process.env, {
    issuer: ISSUER_URL,
    now: () =>
      new Date(Date.parse(CLOCK_START) + (Date.now() - Number(REAL_START)) * Number(CLOCK_SPEED)),
    classroomSource: {
      listSubmissions: async () => JSON.parse(await readFile(SUBMISSIONS_FILE, 'utf8')),
    },
    mailer: {
      send: async ({ to }) => {
        process.send({ mailedTo: to });
        await setTimeout(Number(MAIL_DELAY_MS));
      },
    },
  }),
);
