import { parseTireSize } from '../tires/tire-size';
import type { Vehicle, VehicleDetails } from '../vehicles/vehicle';

const IDENTITY_FIELDS = ['plate', 'make', 'model', 'year', 'tireSize', 'rearTireSize'] as const;

/** The Garage holds only searchable sizes, while a request's may be missing or of another kind. */
export function canSaveVehicle({ tireSize, rearTireSize }: VehicleDetails): boolean {
  return [tireSize, rearTireSize ?? tireSize].every((size) => 'size' in parseTireSize(size));
}

/** Finds the saved car that `details` describes, so that booking twice does not save it twice. */
export function findSavedVehicle(vehicles: Vehicle[], details: VehicleDetails): Vehicle | null {
  const fields = details.plate ? (['plate', 'plateRegion'] as const) : IDENTITY_FIELDS;
  return (
    vehicles.find((vehicle) => fields.every((field) => vehicle[field] === details[field])) ?? null
  );
}
