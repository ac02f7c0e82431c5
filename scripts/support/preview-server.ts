import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { EXPO_ENVIRONMENT } from './expo';
import { findFreePort } from './ports';

/** Builds the bundle, so that a compilation error is reported once and no test waits for Metro. */
async function buildBundle(url: string): Promise<void> {
  const html = await (await fetch(url)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview failed to build: ${body.slice(0, 2000)}`);
  }
}

/** Starts the browser preview on a free port, connected to `apiUrl`. */
export async function startPreviewServer(apiUrl: string) {
  const port = await findFreePort();
  const child = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--web',
      '--localhost',
      `--port=${port}`,
    ],
    {
      cwd: 'dev',
      // CI turns off file watching, so an edit does not reload a page under test.
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        CI: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  process.once('exit', () => child.kill());
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('Waiting on')) {
        resolve();
      }
    });
    child.once('exit', code =>
      reject(new Error(`expo start exited with code ${code}`)),
    );
  });
  const url = `http://127.0.0.1:${port}`;
  await buildBundle(url);
  return { url, stop: () => child.kill() };
}
