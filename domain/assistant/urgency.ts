import type { RequestCategory } from '@/domain/requests/categories';

import { BRAKES, TIRES, type Concept } from './concepts';
import { findPairs, isAffirmed, type Combination, type Evidence } from './evidence';
import { hasHighRiskScore } from './risk-score';
import type { SymptomId } from './summary';
import { listSymptoms } from './symptoms';
import { hasUnexplainedFault } from './unexplained-fault';

const UNSAFE_SYMPTOMS: readonly SymptomId[] = [
  'weak_brakes',
  'overheating',
  'stiff_steering',
  'fuel_smell',
  'burning_smell',
  'flat',
  'bulge',
];

const UNSAFE_CONCEPTS: readonly Concept[] = [
  'danger',
  'fire',
  'fumes',
  'blowout',
  'bald',
  'oil_pressure',
  'steering_loss',
  'runaway',
  'rollaway',
  'skidding',
];

const RUNNING_GEAR = [
  'steering_joint',
  'suspension',
  'spring',
  'bearing',
  'wheel',
  'rim',
  'lug',
] as const;

const UNSAFE_COMBINATIONS: readonly Combination[] = [
  // Stopping
  { range: 'text', first: [...BRAKES, 'braking'], second: ['grinding', 'soft'] },
  { range: 'sentence', first: BRAKES, second: ['leak', 'smoke'] },
  { range: 'near', first: [...BRAKES, 'braking', 'wheel', 'throttle'], second: ['stuck'] },
  { range: 'near', first: ['brake'], second: ['red', 'stiff', 'cracked', 'low', 'warning_light'] },
  {
    range: 'sentence',
    first: ['brake_fluid'],
    second: ['low', 'cracked', 'rust', 'not_working', 'warning_light'],
  },
  { range: 'sentence', first: ['pulling'], second: ['braking', 'sudden', 'severe'] },
  // Steering, wheels and tires
  {
    range: 'sentence',
    first: [...RUNNING_GEAR, ...BRAKES, ...TIRES, 'steering', 'belt', 'fuel'],
    second: ['imminent_failure'],
  },
  { range: 'near', first: ['lug'], second: ['missing'] },
  { range: 'sentence', first: ['steering', 'steering_wheel'], second: ['loose', 'stiff'] },
  { range: 'near', first: ['steering', 'steering_wheel'], second: ['stuck'] },
  { range: 'near', first: ['steering'], second: ['not_working', 'warning_light'] },
  {
    range: 'near',
    first: ['steering_joint', 'suspension', 'spring', 'lug', 'wheel', 'rim'],
    second: ['cracked'],
  },
  { range: 'near', first: ['steering_joint', 'lug', 'wheel', 'bearing'], second: ['loose'] },
  { range: 'near', first: ['steering_joint'], second: ['bent'] },
  { range: 'sentence', first: ['bearing', 'wheel'], second: ['grinding'] },
  { range: 'near', first: ['wheel', 'tire'], second: ['wobble'] },
  { range: 'text', first: ['wobble'], second: ['clunk', 'grinding', 'loose', 'lug', 'bearing'] },
  { range: 'near', first: ['vibration'], second: ['severe'] },
  { range: 'sentence', first: ['sidewall'], second: ['cracked', 'puncture'] },
  { range: 'near', first: TIRES, second: ['smoke'] },
  // Fire, fumes and engine failure
  {
    range: 'sentence',
    first: ['scorching'],
    second: [
      ...RUNNING_GEAR,
      ...BRAKES,
      'battery',
      'charging_part',
      'electrical',
      'exhaust',
      'tailpipe',
      'engine',
    ],
  },
  {
    range: 'text',
    first: ['fluid_loss'],
    second: ['coolant', 'cooling_part', 'oil', 'fuel', 'brake_fluid', 'steering', 'transmission'],
  },
  { range: 'near', first: ['fuel'], second: ['leak', 'underneath'] },
  { range: 'sentence', first: ['leak'], second: ['smoke'] },
  {
    range: 'sentence',
    first: ['smoke'],
    second: [
      'under_hood',
      'underneath',
      'cabin',
      'wheel',
      'vent',
      'electrical',
      'battery',
      'steering',
    ],
  },
  { range: 'near', first: ['smoke'], second: ['engine', 'severe'] },
  {
    range: 'text',
    first: ['steam'],
    second: ['under_hood', 'engine', 'coolant', 'cooling_part', 'temperature', 'panel', 'front'],
  },
  { range: 'near', first: ['coolant', 'oil', 'leak'], second: ['severe'] },
  { range: 'near', first: ['temperature'], second: ['warning_light', 'flashing'] },
  { range: 'sentence', first: ['battery'], second: ['bulge', 'sulfur'] },
  { range: 'near', first: ['warning_light'], second: ['red'] },
  { range: 'sentence', first: ['check_engine'], second: ['flashing'] },
  { range: 'near', first: ['belt'], second: ['cracked'] },
  { range: 'sentence', first: ['stalling'], second: ['highway', 'driving', 'sudden', 'turning'] },
  { range: 'sentence', first: ['power_loss'], second: ['sudden'] },
  // Latches and seat belts
  { range: 'sentence', first: ['hood_or_door', 'restraint'], second: ['unlatched'] },
  // Seeing and being seen
  {
    range: 'text',
    first: ['view_blocked'],
    second: ['glass', 'safety_lamp', 'accessory', 'climate', 'cracked'],
  },
];

/** Once the category is known, these concepts are a risk wherever the text has them. */
const RISKS_BY_CATEGORY: Partial<Record<RequestCategory, readonly Concept[]>> = {
  brakes: [
    'soft',
    'stiff',
    'leak',
    'smoke',
    'smell',
    'grinding',
    'pulling',
    'sudden',
    'severe',
    'red',
  ],
  cooling: ['high', 'steam', 'smoke', 'severe', 'sudden', 'cracked', 'fluid_loss'],
  steering_suspension: [
    'cracked',
    'loose',
    'bent',
    'stiff',
    'stuck',
    'wobble',
    'grinding',
    'sudden',
    'severe',
    'collision',
  ],
  wheel_service: ['cracked', 'loose', 'sudden', 'severe', 'clunk'],
  tire_replacement: ['cord'],
  flat_repair: ['sudden', 'severe', 'pulling', 'clunk'],
  electrical: ['smoke', 'smell'],
  battery_starting: ['smoke', 'bulge', 'sulfur', 'smell', 'leak'],
  transmission: ['sudden', 'smoke', 'soft', 'power_loss'],
};

/** Pairs that are a risk in one category even when they are sentences apart. */
const RISK_PAIRS_BY_CATEGORY: Partial<Record<RequestCategory, readonly Combination[]>> = {
  engine: [
    { range: 'text', first: ['stalling'], second: ['highway', 'driving', 'sudden'] },
    { range: 'text', first: ['check_engine', 'rough_running'], second: ['flashing'] },
    { range: 'sentence', first: ['fuel'], second: ['leak', 'smell'] },
    { range: 'text', first: ['clunk'], second: ['loud', 'severe', 'sudden', 'oil'] },
    { range: 'text', first: ['power_loss'], second: ['highway', 'driving'] },
  ],
  electrical: [
    {
      range: 'text',
      first: ['safety_lamp'],
      second: ['two', 'driving', 'highway', 'sudden', 'stalling'],
    },
    { range: 'text', first: ['wiper'], second: ['water', 'driving', 'highway'] },
  ],
  exhaust: [
    { range: 'text', first: ['smell', 'leak', 'smoke'], second: ['cabin', 'vent'] },
    { range: 'near', first: ['smell'], second: ['tailpipe'] },
  ],
  wheel_service: [
    { range: 'text', first: ['lug'], second: ['vibration'] },
    { range: 'sentence', first: ['fastener'], second: ['missing'] },
  ],
  battery_starting: [
    {
      range: 'sentence',
      first: ['charging_part', 'warning_light'],
      second: ['driving', 'highway'],
    },
  ],
  flat_repair: [{ range: 'near', first: ['air_loss', 'leak', 'low'], second: ['rapid'] }],
  tire_replacement: [
    { range: 'text', first: ['cracked'], second: ['pothole', 'sidewall', 'severe'] },
  ],
  transmission: [{ range: 'sentence', first: ['shift_trouble', 'stuck'], second: ['highway'] }],
  glass_body: [{ range: 'near', first: ['glass'], second: ['severe'] }],
};

/**
 * True when driving on sounds unsafe, given the best-ranked `category`. A false alarm costs less
 * than a miss, so the rules lean towards flagging. False never means that the car is safe.
 */
export function isUrgent(evidence: Evidence, category: RequestCategory): boolean {
  const combinations = [...UNSAFE_COMBINATIONS, ...(RISK_PAIRS_BY_CATEGORY[category] ?? [])];
  return (
    isAffirmed(evidence, [...UNSAFE_CONCEPTS, ...(RISKS_BY_CATEGORY[category] ?? [])]) ||
    listSymptoms(evidence).some((symptom) => UNSAFE_SYMPTOMS.includes(symptom)) ||
    combinations.some((combination) => findPairs(evidence, combination).length > 0) ||
    hasUnexplainedFault(evidence) ||
    hasHighRiskScore(evidence, category)
  );
}
