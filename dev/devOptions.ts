import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

const DEFAULT_PORTS = '8081,4000,4001,4002';

type DevPorts = Record<'app' | 'server' | 'issuer' | 'push', number>;

export function parseDevOptions(): { lanAddress: string | null; ports: DevPorts } {
  const { values, positionals } = parseArgs({
    options: { lan: { type: 'boolean' }, ports: { type: 'string', default: DEFAULT_PORTS } },
    allowPositionals: true,
  });
  return {
    lanAddress: values.lan ? (positionals[0] ?? findLanAddress()) : null,
    ports: parsePorts(values.ports),
  };
}

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('No LAN address found. Pass one: npm run dev -- --lan <address>');
  return address;
}

function parsePorts(list: string): DevPorts {
  const [app, server, issuer, push] = list.split(',').map(Number);
  if (!app || !server || !issuer || !push)
    throw new Error(
      `--ports needs the app, server, sign-in and push ports, as in ${DEFAULT_PORTS}`,
    );
  return { app, server, issuer, push };
}
