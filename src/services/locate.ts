import {
  Accuracy,
  geocodeAsync,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import { DomainError } from '@/domain/common/domain-error';
import { SECOND_MS } from '@/domain/common/time';
import type { GeoPoint } from '@/domain/geo/distance';
import { resolveWithin } from './resolve-within';

const GEOCODER_TIMEOUT_MS = 3 * SECOND_MS;
const POSITION_TIMEOUT_MS = 20 * SECOND_MS;
// On the web expo-location passes these on to the browser, and by default accepts a fix of any age.
const POSITION_OPTIONS = { accuracy: Accuracy.High, maximumAge: 30 * SECOND_MS };

/**
 * Asks the device's geocoder, without a prompt. Returns null where it has no answer: in a browser,
 * offline, or on Android before location is allowed.
 */
export async function locateAddress(address: string): Promise<GeoPoint | null> {
  if (Platform.OS === 'web') return null;
  const matches = await resolveWithin(geocodeAsync(address), GEOCODER_TIMEOUT_MS);
  const match = matches?.[0];
  return match ? { lat: match.latitude, lon: match.longitude } : null;
}

/** May prompt for permission, so call it only from a tap. */
export async function getCurrentPosition(): Promise<GeoPoint> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new DomainError('maps.errors.locationDenied');
  const fix = await resolveWithin(getCurrentPositionAsync(POSITION_OPTIONS), POSITION_TIMEOUT_MS);
  if (!fix) throw new DomainError('maps.errors.locationUnavailable');
  return { lat: fix.coords.latitude, lon: fix.coords.longitude };
}
