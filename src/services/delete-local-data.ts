import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteLocalPhotos } from './photos/photo-store';

/** Removes what signing out keeps for an account: drafts, unsent work and their photos. */
export async function deleteLocalData(uid: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.split('.').includes(uid)));
  await deleteLocalPhotos(uid);
}
