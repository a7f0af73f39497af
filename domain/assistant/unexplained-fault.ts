// Routine requests use a small, well-known vocabulary, whereas accounts of a hazard do not.
import { COMPLAINT_SIGNS, NOISES, type Concept } from './concepts';
import { isAffirmed, type Evidence } from './evidence';

/** Drivers mention these only to complain about how the car responds. */
const RESPONSE_CONCEPTS: readonly Concept[] = ['pedal', 'braking', 'steering_wheel'];

const SAFETY_CONCEPTS: readonly Concept[] = [
  'brake',
  'steering',
  'steering_joint',
  'turning',
  'wheel',
  'lug',
  'temperature',
  'throttle',
  'driving',
  'highway',
  'sudden',
  'severe',
];

const ROUTINE_CONCEPTS: readonly Concept[] = [
  // Requests for work
  'need',
  'inspection',
  'official_inspection',
  'pre_purchase',
  'maintenance',
  'wheel_work',
  'tire_purchase',
  'tire_repair',
  'other_work',
  // Everyday symptoms
  ...NOISES,
  'mild',
  'worn',
  'uneven',
  'tread',
  'vibration',
  'bouncing',
  'pulling',
  'rust',
  'leak',
  'air_loss',
  'tire_pressure',
  'puncture',
  'warning_light',
  'check_engine',
  'rough_running',
  'jerking',
  'shift_trouble',
  'power_loss',
  'runs_cold',
  'no_start',
  'slow_crank',
  'dead_battery',
  'dent',
  'chip',
  'weak_climate',
  // Parts whose hazards have rules of their own
  'parking_brake',
  'climate',
  'accessory',
  'electrical',
  'window',
  'glass',
];

/** True when the text concerns control of the car and nothing routine accounts for it. */
export function hasUnexplainedFault(evidence: Evidence): boolean {
  if (isAffirmed(evidence, ROUTINE_CONCEPTS)) return false;
  return (
    isAffirmed(evidence, RESPONSE_CONCEPTS) ||
    (isAffirmed(evidence, COMPLAINT_SIGNS) && isAffirmed(evidence, SAFETY_CONCEPTS))
  );
}
