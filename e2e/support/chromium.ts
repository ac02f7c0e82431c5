import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell is first because the full browser starts its own UI for each test's context.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chrome-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is required: install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
