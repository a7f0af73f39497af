import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Shift } from '@/domain/positions/shift';
import { withdrawPosition } from '../api/positions';

function getStorageKey(fitterId: string): string {
  return `positionWithdrawal.${fitterId}`;
}

/** Firestore's queue is lost when the app closes, so the withdrawal is stored until it is confirmed. */
export async function startWithdrawal({ fitterId, shopId }: Shift): Promise<void> {
  const key = getStorageKey(fitterId);
  await Promise.all([AsyncStorage.setItem(key, shopId), withdrawPosition(shopId, fitterId)]);
  await AsyncStorage.removeItem(key);
}

/** Repeats an unconfirmed withdrawal. Leaving a shop has already deleted the position there. */
export async function resumeWithdrawal(fitterId: string, shopId: string | null): Promise<void> {
  const key = getStorageKey(fitterId);
  const storedShopId = await AsyncStorage.getItem(key);
  if (!storedShopId) return;
  if (storedShopId === shopId) await withdrawPosition(shopId, fitterId);
  await AsyncStorage.removeItem(key);
}
