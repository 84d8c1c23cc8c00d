// Fails if a phone bundle in the given export directory contains a module from test/, or from dev/ outside dev/demo/.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

function listBundledModules(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const modulePaths = listBundledModules(process.argv[2], platform);
  const forbiddenPaths = modulePaths.filter((modulePath) => /^\/(test\/|dev\/(?!demo\/))/.test(modulePath));
  // Also verifies the path format that the filter depends on.
  assert.ok(modulePaths.includes('/dev/demo/DemoAdapter.ts'), `${platform} bundle lacks /dev/demo/DemoAdapter.ts`);
  assert.deepEqual(forbiddenPaths, [], `${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  console.log(`${platform} bundle: ${modulePaths.length} modules, none from test/ or from dev/ outside dev/demo/`);
}
