import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface HarnessServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the real API on a free port, with an empty, migrated database of its own. */
export async function startHarnessServer(): Promise<HarnessServer> {
  const child = spawn('poetry', ['run', 'python', '-m', 'dev.harness'], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    exited.then(
      ([code]) => reject(new Error(`dev.harness exited with code ${code}`)),
      reject,
    );
  });
  return {
    url,
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
