import { getFirstName } from '@/domain/account/profile';
import type { Instant } from '@/domain/common/time';
import type { GeoPoint } from '@/domain/geo/distance';
import { isFixStale, type FitterPosition } from '@/domain/positions/position';
import type { MapMarker } from '../maps/map-content';
import { useDispatchLabels } from './useDispatchLabels';

type MarkerFactory = (name: string, position: FitterPosition, destination?: GeoPoint) => MapMarker;

/** A fitter's marker, as the office and the driver both see it. */
export function useFitterMarkerFactory(now: Instant): MarkerFactory {
  const { describeFixAge } = useDispatchLabels();
  return (name, position, destination) => {
    const isStale = isFixStale(position, now);
    return {
      id: position.fitterId,
      lat: position.lat,
      lon: position.lon,
      label: `${name}, ${describeFixAge(position, now)}`,
      caption: getFirstName(name),
      icon: isStale ? 'wifi-off' : 'truck',
      tone: isStale ? 'warning' : 'neutral',
      isVehicle: true,
      destination,
    };
  };
}
