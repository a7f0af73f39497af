import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readStoredJson<T>(key: string): Promise<T | null> {
  const json = await AsyncStorage.getItem(key);
  return json ? (JSON.parse(json) as T) : null;
}

/** A null `value` deletes the stored one. */
export function writeStoredJson(key: string, value: unknown): Promise<void> {
  return value === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value));
}
