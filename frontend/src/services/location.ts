import type { Position } from '@carrel/common/rules/grid';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

/** `undetermined`: the app can still ask. `denied`: only Settings can change it. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied';

const POSITION_OPTIONS = {
  // About 100 m, which is enough for a 500 m cell and spares the battery.
  accuracy: Accuracy.Balanced,
  // Positions are also read on a timer, which must never open Android's location dialog.
  mayShowUserSettingsDialog: false,
  // Passed on to a browser, which would otherwise reuse its first position and never time out.
  maximumAge: 10_000,
  timeout: 20_000,
};

async function toPermission(
  response: Promise<{ status: LocationPermission; canAskAgain: boolean }>,
): Promise<LocationPermission> {
  try {
    const { status, canAskAgain } = await response;
    // Android also reports `denied` after a first refusal or an expired "only this time".
    const canPrompt = Platform.OS === 'android' && status === 'denied' && canAskAgain;
    return canPrompt ? 'undetermined' : status;
  } catch {
    // Thrown in a browser without the Permissions API.
    return 'denied';
  }
}

export function getLocationPermission(): Promise<LocationPermission> {
  return toPermission(getForegroundPermissionsAsync());
}

export function requestLocationPermission(): Promise<LocationPermission> {
  return toPermission(requestForegroundPermissionsAsync());
}

export async function getCurrentPosition(): Promise<Position> {
  const { coords } = await getCurrentPositionAsync(POSITION_OPTIONS);
  return { lat: coords.latitude, lng: coords.longitude };
}
