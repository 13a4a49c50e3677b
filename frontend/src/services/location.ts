import type { Position } from '@carrel/common/rules/grid';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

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

/** The check throws in a browser without the Permissions API, which counts as a refusal. */
function toPermission(response: Promise<{ status: LocationPermission }>) {
  return response.then(
    ({ status }) => status,
    (): LocationPermission => 'denied',
  );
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
