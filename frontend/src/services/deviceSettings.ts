import AsyncStorage from '@react-native-async-storage/async-storage';

/** Choices that belong to the device and survive a sign-out. */
type DeviceSettingName = 'language' | 'appearance';

export function readDeviceSetting(name: DeviceSettingName): Promise<string | null> {
  return AsyncStorage.getItem(`device/${name}`);
}

export function writeDeviceSetting(name: DeviceSettingName, value: string): Promise<void> {
  return AsyncStorage.setItem(`device/${name}`, value);
}
