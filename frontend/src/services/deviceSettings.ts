import AsyncStorage from '@react-native-async-storage/async-storage';

/** Values that belong to the device, not to an account. */
type DeviceSettingName = 'language' | 'appearance' | 'signedInUserId';

export function readDeviceSetting(name: DeviceSettingName): Promise<string | null> {
  // An unreadable value counts as unset, so that the app still starts.
  return AsyncStorage.getItem(`device/${name}`).catch(() => null);
}

export function writeDeviceSetting(name: DeviceSettingName, value: string): Promise<void> {
  return AsyncStorage.setItem(`device/${name}`, value);
}
