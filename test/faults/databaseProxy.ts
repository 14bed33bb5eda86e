import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts a loopback TCP proxy to the test's database, whose connections can be cut. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const port = Number(url.port || 5432);
  const socketDirectory = url.searchParams.get('host');
  const target = socketDirectory
    ? { path: `${socketDirectory}/.s.PGSQL.${port}` }
    : { host: url.hostname, port };

  const clients = new Set();
  let isCut = false;

  const proxy = createServer((client) => {
    if (isCut) return client.destroy();
    const upstream = connect(target);
    clients.add(client);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      socket.on('error', () => {});
      socket.on('close', () => [client, upstream].forEach((end) => end.destroy()));
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.toString(),
    cutConnections() {
      isCut = true;
      for (const client of clients) client.destroy();
    },
    acceptConnections() {
      isCut = false;
    },
  };
}
