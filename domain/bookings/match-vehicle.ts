import type { Vehicle, VehicleDetails } from '../vehicles/vehicle';

const IDENTITY_FIELDS = ['plate', 'make', 'model', 'year', 'tireSize', 'rearTireSize'] as const;

/** Finds the saved car that `details` describes, so that booking twice does not save it twice. */
export function findSavedVehicle(vehicles: Vehicle[], details: VehicleDetails): Vehicle | null {
  const fields = details.plate ? (['plate', 'plateRegion'] as const) : IDENTITY_FIELDS;
  return (
    vehicles.find((vehicle) => fields.every((field) => vehicle[field] === details[field])) ?? null
  );
}
