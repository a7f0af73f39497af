import * as SecureStore from 'expo-secure-store';

// Some iOS releases refuse values over 2,048 bytes; a UTF-16 unit takes at most 3 in UTF-8.
const CHUNK_PATTERN = /[^]{1,500}/gu;
// The background position task reads the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore keys allow only `[\w.-]`, and Firebase's contain `:` and `[`. */
function getIndexKey(key: string): string {
  return key.replace(/[^\w-]/g, '_');
}

async function readChunkKeys(key: string): Promise<string[]> {
  const json = await SecureStore.getItemAsync(getIndexKey(key), OPTIONS);
  return json ? (JSON.parse(json) as string[]) : [];
}

async function deleteKeys(keys: string[]): Promise<void> {
  for (const key of keys) await SecureStore.deleteItemAsync(key, OPTIONS);
}

async function getItem(key: string): Promise<string | null> {
  const chunkKeys = await readChunkKeys(key);
  const chunks = await Promise.all(
    chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
  );
  return chunks.length > 0 ? chunks.join('') : null;
}

/** Writes new chunks before it switches the index, so a crash leaves the old value whole. */
async function setItem(key: string, value: string): Promise<void> {
  const oldChunkKeys = await readChunkKeys(key);
  const generation = oldChunkKeys[0]?.endsWith('.a') ? 'b' : 'a';
  const chunkKeys: string[] = [];
  for (const chunk of value.match(CHUNK_PATTERN) ?? ['']) {
    const chunkKey = `${getIndexKey(key)}.${chunkKeys.length}.${generation}`;
    await SecureStore.setItemAsync(chunkKey, chunk, OPTIONS);
    chunkKeys.push(chunkKey);
  }
  await SecureStore.setItemAsync(getIndexKey(key), JSON.stringify(chunkKeys), OPTIONS);
  await deleteKeys(oldChunkKeys);
}

async function removeItem(key: string): Promise<void> {
  await deleteKeys([getIndexKey(key), ...(await readChunkKeys(key))]);
}

/** The keychain, behind the AsyncStorage interface that Firebase Auth persists to. */
export const secureStorage = { getItem, setItem, removeItem };
