// Builds the web version into web/dist, checks its modules and compresses its files.
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { assertReleaseModules } from './support/development-modules';
import { EXPO_ENVIRONMENT } from './support/expo';

const PROJECT_DIRECTORY = 'web';
const OUTPUT_DIRECTORY = 'web/dist';
// Quality 11 takes over ten times as long.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function listOutputFiles(pattern: RegExp): string[] {
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name))
    .map(name => path.join(OUTPUT_DIRECTORY, name));
}

function listModules(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => path.join(PROJECT_DIRECTORY, source));
}

function compressFile(filePath: string): void {
  const content = readFileSync(filePath);
  const brotli = brotliCompressSync(content, BROTLI_OPTIONS);
  writeFileSync(`${filePath}.br`, brotli);
  writeFileSync(`${filePath}.gz`, gzipSync(content, { level: 9 }));
  console.log(
    `${path.basename(filePath)}: ${Math.ceil(brotli.length / 1000)} kB with Brotli`,
  );
}

execFileSync('expo', ['export', '--platform=web', '--source-maps=external'], {
  cwd: PROJECT_DIRECTORY,
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: 'inherit',
});
assertReleaseModules('web', listOutputFiles(/\.js\.map$/).flatMap(listModules));
listOutputFiles(/\.map$/).forEach(filePath => rmSync(filePath));
copyFileSync('assets/logo.svg', path.join(OUTPUT_DIRECTORY, 'logo.svg'));
listOutputFiles(/\.(css|js|ttf|wasm)$/).forEach(compressFile);
