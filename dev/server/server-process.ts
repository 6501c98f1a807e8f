import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const PRODUCTION_ENTRY_PATH = path.resolve(import.meta.dirname, '../../apps/server/src/main.ts');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal` and waits for the process to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the script at `entryPath` on a free loopback port and waits until it prints its URL. */
export async function spawnServer(
  entryPath: string,
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [entryPath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exited;
  }

  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (!url) continue;
    lines.close();
    child.stdout.resume();
    return { url, child, stop };
  }
  throw new Error(`${entryPath} exited before it printed a URL`);
}

/** Runs what `npm start` runs, without mail or store credentials. */
export function spawnProductionServer(
  databaseUrl: string,
  environment: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  return spawnServer(PRODUCTION_ENTRY_PATH, {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'hello@example.com',
    ...environment,
  });
}
