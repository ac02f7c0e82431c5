// Usage: npm run screenshots -- [FILTER] [--variant phone|small|tablet|large-text]... [--workers COUNT]
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SCREENSHOT_DIRECTORY } from '../e2e/support/variants';
import { writeContactSheet } from './support/contact-sheet';

const IMAGES_PER_SHEET = 8;

async function writeContactSheets(variant: string): Promise<void> {
  const directory = path.join(SCREENSHOT_DIRECTORY, variant);
  const imagePaths = readdirSync(directory)
    .sort()
    .map(name => path.join(directory, name));
  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const outputPath = `${directory}-sheet-${start / IMAGES_PER_SHEET + 1}.png`;
    await writeContactSheet(
      imagePaths.slice(start, start + IMAGES_PER_SHEET),
      outputPath,
    );
    console.log(`Contact sheet: ${outputPath}`);
  }
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: ['phone'] },
      workers: { type: 'string' },
    },
  });
  rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  const { status } = spawnSync(
    'playwright',
    [
      'test',
      `--grep=${positionals.join('|') || '.'}`,
      ...(values.workers ? [`--workers=${values.workers}`] : []),
      ...values.variant.map(variant => `--project=${variant}`),
    ],
    { stdio: 'inherit' },
  );
  if (existsSync(SCREENSHOT_DIRECTORY)) {
    await Promise.all(
      readdirSync(SCREENSHOT_DIRECTORY).map(writeContactSheets),
    );
  }
  process.exitCode = status ?? 1;
}

void captureScreenshots();
