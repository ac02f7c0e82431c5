// Checks that each native dependency is autolinked and passes codegen. It needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

type Platform = 'ios' | 'android';

interface Manifest {
  name: string;
  dependencies: Record<string, string>;
  codegenConfig?: { name?: string };
}

interface LinkingConfig {
  dependencies: Record<
    string,
    { platforms: Partial<Record<Platform, object | null>> } | undefined
  >;
}

const CODEGEN_DIRECTORY = '.cache/codegen';
const overrides: LinkingConfig = require('../react-native.config');

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Returns the dependencies that ship native code, except those turned off for `platform`. */
function listNativeDependencies(platform: Platform): Manifest[] {
  return Object.keys(readManifest('.').dependencies)
    .filter(name => overrides.dependencies[name]?.platforms[platform] !== null)
    .map(name => path.join('node_modules', name))
    .filter(directory =>
      ['ios', 'android'].some(name => existsSync(path.join(directory, name))),
    )
    .map(readManifest);
}

/** Asks the autolinking commands that the Podfile and settings.gradle run. */
function listLinkedPackages(platform: Platform): string[] {
  const runAutolinking = (command: string, target: string) =>
    JSON.parse(
      execFileSync(
        'expo-modules-autolinking',
        [command, '--json', '--platform', target],
        { encoding: 'utf8' },
      ),
    );
  const { dependencies }: LinkingConfig = runAutolinking(
    'react-native-config',
    platform,
  );
  const { modules }: { modules: { packageName: string }[] } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(dependencies).filter(
      name => dependencies[name]?.platforms[platform],
    ),
    ...modules.map(({ packageName }) => packageName),
  ];
}

/** Runs codegen and returns the names of the files that it wrote. */
function runCodegen(platform: Platform): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  return readdirSync(CODEGEN_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).map(file => path.basename(file));
}

for (const platform of ['ios', 'android'] as const) {
  const dependencies = listNativeDependencies(platform);
  assert(dependencies.length > 0, `Found no native dependency for ${platform}`);

  const linkedPackages = listLinkedPackages(platform);
  assert.deepEqual(
    dependencies
      .map(({ name }) => name)
      .filter(name => !linkedPackages.includes(name)),
    [],
    `Native dependencies are not autolinked on ${platform}`,
  );

  const generatedFiles = runCodegen(platform);
  const specNames = dependencies.flatMap(
    ({ codegenConfig }) => codegenConfig?.name ?? [],
  );
  assert.deepEqual(
    specNames.filter(name => !generatedFiles.includes(`${name}.h`)),
    [],
    `Codegen wrote no header for these specs on ${platform}`,
  );

  console.log(
    `${platform}: ${dependencies.length} packages autolinked, ${specNames.length} specs generated`,
  );
}
