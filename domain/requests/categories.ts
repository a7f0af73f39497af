export const WORK_KINDS = ['tire', 'service', 'repair'] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

export const REQUEST_CATEGORIES = [
  'tire_replacement',
  'flat_repair',
  'wheel_service',
  'brakes',
  'battery_starting',
  'oil_maintenance',
  'inspection',
  'engine',
  'cooling',
  'transmission',
  'steering_suspension',
  'climate',
  'electrical',
  'exhaust',
  'glass_body',
  'other',
] as const;
export type RequestCategory = (typeof REQUEST_CATEGORIES)[number];

export const KIND_BY_CATEGORY: Record<RequestCategory, WorkKind> = {
  tire_replacement: 'tire',
  flat_repair: 'tire',
  wheel_service: 'tire',
  oil_maintenance: 'service',
  inspection: 'service',
  brakes: 'repair',
  battery_starting: 'repair',
  engine: 'repair',
  cooling: 'repair',
  transmission: 'repair',
  steering_suspension: 'repair',
  climate: 'repair',
  electrical: 'repair',
  exhaust: 'repair',
  glass_body: 'repair',
  other: 'repair',
};
