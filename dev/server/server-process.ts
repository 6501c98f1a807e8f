import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import rootPackage from '../../package.json' with { type: 'json' };

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal` and waits for the process to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/**
 * Runs `command` in the repository's root with a free loopback port, and waits until it prints its
 * URL. The command must start with `exec`, so that signals reach the server and not its shell.
 */
export async function spawnServer(
  command: string,
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(command, {
    shell: true,
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exited;
  }

  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (!url) continue;
    lines.close();
    child.stdout.resume();
    return { url, child, stop: stopProcess };
  }
  throw new Error(`${command} exited before it printed a URL`);
}

/** Runs what `npm start` runs, without mail or store credentials. */
export function spawnProductionServer(
  databaseUrl: string,
  environment: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  return spawnServer(rootPackage.scripts.start, {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'hello@example.com',
    ...environment,
  });
}
