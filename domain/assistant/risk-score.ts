// Drivers word hazards in endless ways. This judges a message that names none that we know,
// by the system at fault and by whether it reads like an incident or like routine work.
import type { RequestCategory } from '@/domain/requests/categories';

import { COMPLAINT_SIGNS, type Concept } from './concepts';
import { isAffirmed, type Evidence } from './evidence';

const MIN_UNSAFE_SCORE = 4;

const SCORE_BY_CATEGORY: Partial<Record<RequestCategory, number>> = {
  brakes: 3,
  steering_suspension: 2,
  cooling: 2,
  tire_replacement: 3,
  flat_repair: 2,
  wheel_service: 2,
  engine: 1,
  transmission: 1,
  climate: -2,
};

/** Each concept that the text affirms adds its group's score once. */
const CONCEPT_SCORES: readonly { score: number; concepts: readonly Concept[] }[] = [
  { score: 4, concepts: ['roadside'] },
  { score: 3, concepts: ['stalling', 'wobble'] },
  {
    score: 2,
    concepts: [
      'sudden',
      'severe',
      'scorching',
      'imminent_failure',
      'fluid_loss',
      'view_blocked',
      'smoke',
      'steam',
      'temperature',
      'collision',
      'grinding',
    ],
  },
  {
    score: 1,
    concepts: [
      'alarming',
      'driving',
      'highway',
      'pothole',
      'wheel',
      'sidewall',
      'steering',
      'steering_joint',
      'pedal',
      'brake_fluid',
      'throttle',
      'safety_lamp',
      'leak',
      'low',
      'smell',
      'loose',
      'cracked',
      'bent',
      'bulge',
      'cord',
      'missing',
      'stiff',
      'soft',
      'stuck',
      'red',
      'flashing',
      'power_loss',
      'shift_trouble',
    ],
  },
  {
    score: -1,
    concepts: [
      'fine',
      'noise',
      'squeal',
      'hum',
      'clicking',
      'rattle',
      'vibration',
      'bouncing',
      'bumps',
      'worn',
      'tread',
      'rust',
      'dent',
      'chip',
      'air_loss',
      'no_start',
      'parked',
      'idle',
      'starting',
      'parking_brake',
      'maintenance',
      'inspection',
      'wheel_work',
      'tire_purchase',
    ],
  },
  { score: -2, concepts: ['mild', 'need', 'runs_cold', 'other_work'] },
];

export function hasHighRiskScore(evidence: Evidence, category: RequestCategory): boolean {
  if (!isAffirmed(evidence, COMPLAINT_SIGNS)) return false;
  const totalScore = CONCEPT_SCORES.reduce(
    (total, { score, concepts }) =>
      total + score * concepts.filter((concept) => isAffirmed(evidence, [concept])).length,
    SCORE_BY_CATEGORY[category] ?? 0,
  );
  return totalScore >= MIN_UNSAFE_SCORE;
}
