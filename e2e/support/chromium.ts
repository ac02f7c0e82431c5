import { existsSync } from 'node:fs';
import path from 'node:path';

function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
}

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!executablePath) {
    throw new Error('Chromium is required: install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Returns Chromium's headless shell, if it is on PATH. It opens a context much faster. */
export function findHeadlessShell(): string | undefined {
  return findExecutable(['chromium-headless-shell', 'chrome-headless-shell']);
}
