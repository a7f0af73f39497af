import { Linking } from 'react-native';
import { DomainError } from '@/domain/common/domain-error';

/** Opens the dialer, where the user confirms the call. */
export async function startPhoneCall(phone: string): Promise<void> {
  try {
    await Linking.openURL(`tel:${phone}`);
  } catch {
    throw new DomainError('voice.errors.cannotCall', { phone });
  }
}
