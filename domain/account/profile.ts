import type { CollectionPath } from '../common/collections';
import type { Language } from '../common/languages';
import type { Instant } from '../common/time';

export type Role = 'customer' | 'fitter' | 'admin';

/** The side of the app chosen on Welcome. */
export const ENTRY_MODES = ['customer', 'fitter'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

export interface Address {
  street: string;
  zip: string;
}

export interface Profile {
  id: string;
  role: Role;
  shopId: string | null;
  /** E.164, or empty. Set only after a code sent to it was typed. */
  phone: string;
  /** Lower case, or empty. Set only after a code sent to it was typed. */
  email: string;
  createdAt: Instant;
  name: string;
  locale: Language;
  addresses: { home: Address | null; work: Address | null };
  defaultVehicleId: string | null;
  noticeChannels: { email: boolean; sms: boolean };
}

export type ProfileChanges = Partial<
  Pick<Profile, 'name' | 'locale' | 'addresses' | 'defaultVehicleId' | 'noticeChannels'>
>;

export const PROFILES_PATH: CollectionPath<Profile> = 'profiles';

export function createProfile(
  fields: Pick<Profile, 'id' | 'role' | 'locale' | 'createdAt'> & Partial<Profile>,
): Profile {
  return {
    shopId: null,
    phone: '',
    email: '',
    name: '',
    addresses: { home: null, work: null },
    defaultVehicleId: null,
    noticeChannels: { email: true, sms: true },
    ...fields,
  };
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}
