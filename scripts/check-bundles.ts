// Builds each platform's release bundle, checks its modules and compiles it with Hermes.
// The options are those of the Xcode and Gradle release builds.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertReleaseModules } from './support/development-modules';
import { EXPO_ENVIRONMENT } from './support/expo';

const OUTPUT_DIRECTORY = '.cache/bundles';
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const MAX_BYTECODE_MEGABYTES = 6.5;

/** Returns the paths of the bundled modules, relative to the repository. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio: 'inherit' },
  );
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    source.replace(process.cwd(), '').replace(/^\//, ''),
  );
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const hermesc = path.join(HERMESC_DIRECTORY, binaryDirectory, 'hermesc');
  const options = [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ];
  // The package's only Linux build is for x86-64.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    execFileSync('qemu-x86_64', [hermesc, ...options], { stdio: 'inherit' });
  } else {
    execFileSync(hermesc, options, { stdio: 'inherit' });
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  const modules = buildBundle(platform, bundlePath);
  assertReleaseModules(platform, modules);

  compileBundle(bundlePath, bytecodePath);
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(
    `${platform}: ${modules.length} modules, ${megabytes.toFixed(1)} MB of Hermes bytecode`,
  );
  assert(
    megabytes <= MAX_BYTECODE_MEGABYTES,
    `${bytecodePath} exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
  );
}
