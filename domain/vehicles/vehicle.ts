import type { CollectionPath } from '../common/collections';

/** What a shop may know of a car before a booking. */
export interface VehicleDescription {
  make: string;
  model: string;
  year: number | null;
  tireSize: string;
  /** Set only where the rear axle differs from `tireSize`. */
  rearTireSize: string | null;
}

export interface VehicleDetails extends VehicleDescription {
  /** Empty for a car saved from a search by size. */
  plate: string;
  plateRegion: string;
}

export interface Vehicle extends VehicleDetails {
  id: string;
  ownerId: string;
  /** Written by the server; the rules refuse a delete while it is not empty. */
  activeJobIds: string[];
}

export function getVehiclesPath(uid: string): CollectionPath<Vehicle> {
  return `profiles/${uid}/vehicles`;
}

/** Returns "2019 Honda Civic", or the tire size where nothing else is known. */
export function getVehicleTitle(vehicle: VehicleDescription): string {
  return [vehicle.year, vehicle.make, vehicle.model].filter(Boolean).join(' ') || vehicle.tireSize;
}

/** Describes a car of which only the `tires` that it needs are known, front first. */
export function createVehicleFromTires([front, rear]: { tireSize: string }[]): VehicleDetails {
  return {
    plate: '',
    plateRegion: '',
    make: '',
    model: '',
    year: null,
    tireSize: front?.tireSize ?? '',
    rearTireSize: rear?.tireSize ?? null,
  };
}
