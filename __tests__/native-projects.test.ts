import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const readProjectFile = name =>
  readFileSync(path.join(__dirname, '..', name), 'utf8');

// Xcode cannot read a host out of a URL, so its build settings repeat the host.
test.each([
  ['.env.staging', 'app.lowtag.staging'],
  ['.env.production', 'app.lowtag'],
])('the host in %s is the associated domain of %s', (envFile, bundleId) => {
  const { PUBLIC_URL } = parseEnv(readProjectFile(envFile));

  const buildSettings = readProjectFile('ios/Lowtag.xcodeproj/project.pbxproj')
    .replaceAll('"', '')
    .split('isa = XCBuildConfiguration;')
    .find(text => text.includes(`PRODUCT_BUNDLE_IDENTIFIER = ${bundleId};`));

  expect(buildSettings).toContain(`LINK_HOST = ${new URL(PUBLIC_URL).host};`);
});
