import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  /** Sends `signal` and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

type Options = { env: Record<string, string>; cwd?: string; onLogLine?: (line: string) => void };

/** Runs a bundled server, and resolves once its log says where it listens. */
export async function spawnServer(
  scriptPath: string,
  { env, cwd, onLogLine }: Options,
): Promise<ServerProcess> {
  const { DATABASE_URL: _devDatabaseUrl, ...inheritedEnv } = process.env;
  const child = spawn(process.execPath, [scriptPath], {
    cwd,
    env: { ...inheritedEnv, ...env },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit').then(([exitCode]) => exitCode as number | null);
  const { stdout } = child;
  if (!stdout) throw new Error(`${scriptPath} has no stdout pipe.`);

  const lines = createInterface({ input: stdout });
  const url = await new Promise<string>((resolve, reject) => {
    lines.on('line', (line) => {
      onLogLine?.(line);
      if (line.includes('server listening')) resolve((JSON.parse(line) as { url: string }).url);
    });
    void exit.then((exitCode) =>
      reject(new Error(`${scriptPath} exited with status ${exitCode}.`)),
    );
  });
  if (!onLogLine) {
    lines.close();
    stdout.resume();
  }

  return {
    url,
    child,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exit;
    },
  };
}
