// Usage: npm run dev [-- --lan]
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './support/expo';
import { isPortFree } from './support/ports';

const PORTS = {
  api: 8000,
  metro: 8081,
  preview: 8082,
  mail: 1025,
  source: 8010,
};

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  return (
    lanInterface?.address ??
    exitWithMessage('--lan requires a network connection with an IPv4 address.')
  );
}

function requirePoetry(): void {
  const { stdout } = spawnSync('poetry', ['--version'], { encoding: 'utf8' });
  // Debian's package is Poetry 1, which cannot read the project.
  if (!stdout || stdout.includes('version 1.')) {
    exitWithMessage(
      'Poetry 2 is required: install it with `pipx install poetry`.',
    );
  }
}

function requireServerPackages(): void {
  const { status } = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import aiosmtpd, uvicorn'],
    { cwd: 'server' },
  );
  if (status !== 0) {
    exitWithMessage(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
}

async function requireFreePorts(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      exitWithMessage(
        `Port ${port} (${name}) is in use: stop the process that holds it.`,
      );
    }
  }
}

function prepareDatabase(): void {
  const { status } = spawnSync(
    'poetry',
    ['run', 'python', '-m', 'dev.prepare'],
    { cwd: 'server', stdio: 'inherit' },
  );
  if (status !== 0) {
    process.exit(1);
  }
}

function listProcesses(isLan: boolean) {
  const apiHost = isLan ? '0.0.0.0' : '127.0.0.1';
  const expoStart = `expo start ${isLan ? '--lan' : '--localhost'}`;
  // The access log is off because query strings hold coordinates.
  const uvicorn =
    'uvicorn dev.api:create_dev_app --factory --reload --no-access-log --timeout-graceful-shutdown 1';
  const celery = 'celery --quiet -A dev.worker worker --without-mingle';
  return [
    {
      name: 'api',
      cwd: 'server',
      command: `poetry run ${uvicorn} --host ${apiHost} --port ${PORTS.api}`,
    },
    {
      name: 'worker',
      cwd: 'server',
      command: `poetry run ${celery} --queues alerts --beat`,
    },
    {
      name: 'fetcher',
      cwd: 'server',
      command: `poetry run ${celery} --queues sources --hostname sources@%h`,
    },
    {
      name: 'mail',
      cwd: 'server',
      command: `poetry run python -m dev.smtp_sink`,
    },
    {
      name: 'source',
      cwd: 'server',
      command: `poetry run uvicorn dev.demo_source.server:create_demo_source --factory --log-level warning --port ${PORTS.source}`,
    },
    {
      name: 'metro',
      command: `${expoStart} --dev-client --port ${PORTS.metro}`,
    },
    {
      name: 'preview',
      cwd: 'dev',
      command: `${expoStart} --web --port ${PORTS.preview}`,
    },
  ];
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean', default: false } },
  });
  const host = values.lan ? findLanAddress() : 'localhost';
  const apiUrl = `http://${host}:${PORTS.api}`;
  Object.assign(process.env, EXPO_ENVIRONMENT, {
    EXPO_PUBLIC_API_URL: apiUrl,
    PUBLIC_URL: apiUrl,
  });

  requirePoetry();
  requireServerPackages();
  await requireFreePorts();
  prepareDatabase();

  console.log(`
  Browser preview  http://${host}:${PORTS.preview}/app/
  API              ${apiUrl}
  Metro            http://${host}:${PORTS.metro}
  Email            printed below, after [mail]

  Press Ctrl-C to stop.
`);
  const { result } = concurrently(listProcesses(values.lan), {
    killOthersOn: ['failure', 'success'],
    prefix: 'name',
    prefixColors: 'auto',
  });
  // concurrently has already printed which process failed.
  await result.catch(() => (process.exitCode = 1));
}

void startDevelopment();
