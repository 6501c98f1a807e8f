import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs the dev server on a temporary database, outside the test runner's module loader. */
export async function forkTemporaryServer(
  repositoryDirectory: string,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const child = fork('test/support/temporary-server-process.ts', {
    cwd: repositoryDirectory,
    execArgv: [],
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) =>
      reject(new Error(`The temporary server exited with code ${exitCode}.`)),
    );
  });

  return {
    url,
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
