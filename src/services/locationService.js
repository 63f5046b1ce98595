import * as Location from 'expo-location';

import { rejectAfterTimeout } from './rejectAfterTimeout';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_CACHED_POSITION_AGE_MS = 60_000;
const MAX_CACHED_POSITION_ERROR_METERS = 50;

/**
 * @typedef {object} LocationService
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermissionStatus
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {() => Promise<{ lat: number, lon: number } | null>} getCurrentPosition Never prompts.
 *   Resolves to null without permission, with location turned off, or after a timeout.
 */

/** @type {LocationService['getPermissionStatus']} */
async function getPermissionStatus() {
  const { status } = await Location.getForegroundPermissionsAsync();
  return status;
}

/** @type {LocationService['requestPermission']} */
async function requestPermission() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

async function readPosition() {
  const cachedPosition = await Location.getLastKnownPositionAsync({
    maxAge: MAX_CACHED_POSITION_AGE_MS,
    requiredAccuracy: MAX_CACHED_POSITION_ERROR_METERS,
  });
  if (cachedPosition) {
    return cachedPosition;
  }
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
}

/** @type {LocationService['getCurrentPosition']} */
async function getCurrentPosition() {
  try {
    const { coords } = await rejectAfterTimeout(readPosition(), POSITION_TIMEOUT_MS);
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return null;
  }
}

/** @type {LocationService} */
export const locationService = { getPermissionStatus, requestPermission, getCurrentPosition };
