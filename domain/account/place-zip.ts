import type { InstallPlace } from '../shops/shop';
import type { Profile } from './profile';

/** Returns the saved ZIP of `installPlace`, unless `currentZip` is another that the user typed. */
export function getZipForPlace(
  addresses: Profile['addresses'],
  installPlace: InstallPlace,
  currentZip: string,
): string {
  const address = installPlace === 'shop' ? null : addresses[installPlace];
  const isPrefilled = ['', addresses.home?.zip, addresses.work?.zip].includes(currentZip);
  return address && isPrefilled ? address.zip : currentZip;
}
