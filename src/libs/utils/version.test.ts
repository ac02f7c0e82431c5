import { readFileSync } from 'node:fs';

import { APP_VERSION } from './version';

test.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Lowtag.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('APP_VERSION is the version in %s', (path, pattern) => {
  const matches = [...readFileSync(path, 'utf8').matchAll(pattern)];

  expect(new Set(matches.map(match => match[1]))).toEqual(
    new Set([APP_VERSION]),
  );
});
