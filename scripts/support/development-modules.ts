import assert from 'node:assert/strict';

const DEVELOPMENT_MODULE = /^(dev|e2e|scripts|__tests__)\/|\.test\.tsx?$/;

/** Throws if `modulePaths`, which are relative to the repository, include development code. */
export function assertReleaseModules(
  bundleName: string,
  modulePaths: string[],
): void {
  // Without this, a change in the source map's path format would make the next check pass always.
  assert(
    modulePaths.includes('src/App.tsx'),
    `The ${bundleName} source map does not list src/App.tsx`,
  );
  assert.deepEqual(
    modulePaths.filter(modulePath => DEVELOPMENT_MODULE.test(modulePath)),
    [],
    `The ${bundleName} release bundle contains development modules`,
  );
}
