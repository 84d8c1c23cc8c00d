import { PermissionsAndroid, Platform } from 'react-native';

/** iOS asks by itself when the radio is first used, and reports a refusal as the radio's state. */
function neededPermissions() {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

export async function hasAccess() {
  const answers = await Promise.all(neededPermissions().map((permission) => PermissionsAndroid.check(permission)));
  return answers.every(Boolean);
}

export async function requestAccess() {
  if (await hasAccess()) return true;
  await PermissionsAndroid.requestMultiple(neededPermissions());
  return hasAccess();
}
