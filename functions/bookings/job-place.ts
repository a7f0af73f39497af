import type { Address } from '@/domain/account/profile';
import { formatAddress } from '@/domain/bookings/address';
import type { BookableWork } from '@/domain/bookings/bookable-work';
import { DomainError } from '@/domain/common/domain-error';
import { getStraightLineKm, type GeoPoint } from '@/domain/geo/distance';
import type { Job } from '@/domain/jobs/job';
import type { InstallPlace, Shop } from '@/domain/shops/shop';
import { requireZipArea } from '../geo/zip-table';

// Wider than a rural ZIP. A point farther from the centre is a geocoder's wrong guess.
const MAX_POINT_OFFSET_KM = 50;

type JobPlace = Pick<Job, 'address' | 'zip' | 'lat' | 'lon' | 'isLocationApproximate' | 'timeZone'>;

interface PlaceChoice {
  installPlace: InstallPlace;
  address: Address | null;
  point: GeoPoint | null;
}

function createJobPlace(location: Shop['location'], point: GeoPoint | null): JobPlace {
  const isPointUsable = point !== null && getStraightLineKm(location, point) <= MAX_POINT_OFFSET_KM;
  const { lat, lon } = isPointUsable ? point : location;
  return {
    address: formatAddress(location.street, location),
    zip: location.zip,
    lat,
    lon,
    isLocationApproximate: !isPointUsable,
    timeZone: location.timeZone,
  };
}

/** Returns where the work happens, or throws if the shop does not offer `work` there. */
export function resolveJobPlace(
  shop: Shop,
  work: BookableWork,
  { installPlace, address, point }: PlaceChoice,
): JobPlace {
  if (!work.installPlaces.includes(installPlace)) {
    throw new DomainError('booking.errors.placeNotServed');
  }
  if (installPlace === 'shop') return createJobPlace(shop.location, null);
  if (!address) throw new DomainError('common.errors.inputInvalid');
  if (!work.zips.includes(address.zip)) throw new DomainError('booking.errors.zipNotCovered');
  return createJobPlace({ ...requireZipArea(address.zip), street: address.street }, point);
}
