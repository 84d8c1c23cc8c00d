// Fails unless the generated Info.plist and Android manifest declare exactly the permissions that the app uses.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');

const EXPECTED_IOS_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function checkInfoPlist(infoPlist) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_KEYS);
  for (const key of usageKeys)
    assert.match(infoPlist[key], /^Runtrue /, `${key} has a plugin's default text: ${infoPlist[key]}`);
}

function checkAndroidManifest(manifest) {
  const permissions = manifest['uses-permission']
    .map((element) => element.$)
    .filter((attributes) => attributes['tools:node'] !== 'remove');
  const names = permissions.map((attributes) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(names.toSorted(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(permissions[names.indexOf('BLUETOOTH_SCAN')]['android:usesPermissionFlags'], 'neverForLocation');
  assert.equal(
    manifest['uses-permission-sdk-23'],
    undefined,
    'uses-permission-sdk-23 duplicates the location permissions',
  );
}

const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' });
const { ios, android } = JSON.parse(configJson)._internal.modResults;
checkInfoPlist(ios.infoPlist);
checkAndroidManifest(android.manifest.manifest);
console.log('Info.plist and AndroidManifest.xml declare the expected permissions');
