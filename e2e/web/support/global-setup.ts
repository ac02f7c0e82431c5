import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, request } from '@playwright/test';
import { startHarnessServer } from '../../../scripts/support/harness-server';
import { findFreePort } from '../../../scripts/support/ports';
import { writeCameraVideo } from './camera';

const START_TIMEOUT_MS = 120_000;

async function startProductionServer(settings: Record<string, string>) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    'poetry',
    [
      'run',
      'uvicorn',
      'lowtag.main:create_app',
      '--factory',
      `--port=${port}`,
      '--log-level=warning',
    ],
    {
      cwd: 'server',
      env: {
        ...process.env,
        ...settings,
        LOG_LEVEL: 'WARNING',
        PUBLIC_URL: url,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());
  await expect(() => fetch(`${url}/health`)).toPass({
    timeout: START_TIMEOUT_MS,
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

/**
 * Starts the production API. The harness provides its database, demo data, SMTP sink and worker,
 * and the tests use the harness only to arrange data. Returns the teardown.
 */
export default async function startServers() {
  const harness = await startHarnessServer();
  const client = await request.newContext({
    baseURL: harness.url,
    failOnStatusCode: true,
    timeout: START_TIMEOUT_MS,
  });
  const settings = await (await client.get('/harness/settings')).json();
  const [production] = await Promise.all([
    startProductionServer(settings),
    client.post('/harness/demo').then(() => client.post('/harness/worker')),
    writeCameraVideo(),
  ]);
  process.env.API_URL = production.url;
  process.env.HARNESS_URL = harness.url;
  return async () => {
    await client.dispose();
    await production.stop();
    await harness.stop();
  };
}
