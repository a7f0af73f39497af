import { Linking, Platform } from 'react-native';
import { DomainError } from '@/domain/common/domain-error';
import { listDirectionsUrls } from '@/domain/geo/directions';

/** Hands a job's address to the phone's maps app. */
export async function openDirections({ address }: { address: string }): Promise<void> {
  for (const url of listDirectionsUrls(address, Platform.OS)) {
    try {
      await Linking.openURL(url);
      return;
    } catch {
      // No installed app takes this link, so the next one is tried.
    }
  }
  throw new DomainError('maps.errors.noMapsApp', { address });
}
