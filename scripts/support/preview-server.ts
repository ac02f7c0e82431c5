import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_ENVIRONMENT } from './expo';

// Chromium detects the type of fonts and images from their content.
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

/** It is a development build, because the tests fail on React's warnings. */
async function exportPreview(apiUrl: string, outputDirectory: string) {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform=web',
      '--dev',
      '--no-minify',
      `--output-dir=${outputDirectory}`,
    ],
    {
      cwd: 'dev',
      env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
}

/** Returns the content of each file of the built preview, by URL path. */
async function buildPreview(apiUrl: string): Promise<Map<string, Buffer>> {
  // Expo exports only into the project's directory.
  await mkdir('dev/dist', { recursive: true });
  const directory = await mkdtemp(path.resolve('dev/dist/preview-'));
  try {
    await exportPreview(apiUrl, directory);
    const entries = await readdir(directory, {
      recursive: true,
      withFileTypes: true,
    });
    const files = new Map<string, Buffer>();
    for (const entry of entries.filter(candidate => candidate.isFile())) {
      const filePath = path.join(entry.parentPath, entry.name);
      files.set(filePath.slice(directory.length), await readFile(filePath));
    }
    return files;
  } finally {
    await rm(directory, { recursive: true });
  }
}

/**
 * Serves the browser preview on a free port, connected to `apiUrl`. Metro's own server would
 * serialize and compress the bundle again for every page load.
 */
export async function startPreviewServer(apiUrl: string) {
  const files = await buildPreview(apiUrl);
  const server = createServer((request, response) => {
    const requestPath = decodeURI(request.url!.split('?')[0]!);
    const filePath = files.has(requestPath) ? requestPath : '/index.html';
    const contentType = CONTENT_TYPES[path.extname(filePath)];
    response.writeHead(200, contentType ? { 'Content-Type': contentType } : {});
    response.end(files.get(filePath));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
