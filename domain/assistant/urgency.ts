import { BRAKES, TIRES, type Concept } from './concepts';
import { findAffirmed, findPairs, isAffirmed, type Combination, type Evidence } from './evidence';
import type { SymptomId } from './summary';
import { listSymptoms } from './symptoms';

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
  'blowout',
  'bald',
  'oil_pressure',
  'steering_loss',
];

const UNSAFE_COMBINATIONS: readonly Combination[] = [
  // Stopping
  { range: 'sentence', first: [...BRAKES, 'braking'], second: ['grinding'] },
  { range: 'near', first: BRAKES, second: ['leak', 'stuck', 'smoke'] },
  { range: 'near', first: ['brake'], second: ['red', 'stiff', 'cracked'] },
  { range: 'near', first: ['brake_fluid'], second: ['low', 'cracked', 'rust'] },
  // Steering, wheels and tires
  { range: 'near', first: ['steering', 'steering_wheel'], second: ['loose', 'stuck'] },
  { range: 'near', first: ['steering'], second: ['not_working'] },
  {
    range: 'near',
    first: ['steering_joint', 'spring', 'lug', 'wheel', 'rim', 'bearing'],
    second: ['loose', 'cracked'],
  },
  { range: 'near', first: ['steering_joint'], second: ['bent'] },
  { range: 'near', first: ['vibration', 'pulling'], second: ['severe'] },
  { range: 'sentence', first: ['sidewall'], second: ['cracked', 'puncture'] },
  { range: 'near', first: TIRES, second: ['smoke'] },
  // Fire, fumes and engine failure
  { range: 'near', first: ['fuel'], second: ['leak'] },
  {
    range: 'sentence',
    first: ['smoke'],
    second: ['under_hood', 'cabin', 'wheel', 'vent', 'electrical', 'battery'],
  },
  { range: 'near', first: ['smoke'], second: ['engine', 'severe'] },
  {
    range: 'text',
    first: ['steam'],
    second: ['under_hood', 'engine', 'coolant', 'cooling_part', 'temperature', 'panel'],
  },
  { range: 'near', first: ['coolant', 'oil', 'leak'], second: ['severe'] },
  { range: 'near', first: ['battery'], second: ['bulge', 'sulfur'] },
  { range: 'text', first: ['fumes'], second: ['cabin', 'vent'] },
  { range: 'near', first: ['tailpipe'], second: ['smell', 'cabin'] },
  { range: 'near', first: ['check_engine'], second: ['flashing'] },
  { range: 'sentence', first: ['stalling'], second: ['highway', 'driving'] },
  // Seeing and being seen
  {
    range: 'text',
    first: ['view_blocked'],
    second: ['glass', 'safety_lamp', 'accessory', 'climate', 'cracked'],
  },
];

/** Combinations that are unsafe only when a third concept shares their sentence. */
const QUALIFIED_COMBINATIONS: readonly (Combination & { qualifiers: readonly Concept[] })[] = [
  { range: 'near', first: ['engine'], second: ['clunk'], qualifiers: ['loud', 'severe'] },
  {
    range: 'near',
    first: ['safety_lamp'],
    second: ['not_working', 'drained', 'stalling'],
    qualifiers: ['two', 'driving', 'highway'],
  },
];

function hasQualifiedCombination(evidence: Evidence): boolean {
  return QUALIFIED_COMBINATIONS.some((combination) => {
    const qualifiers = findAffirmed(evidence, combination.qualifiers);
    return findPairs(evidence, combination).some(([first]) =>
      qualifiers.some(({ sentenceIndex }) => sentenceIndex === first.sentenceIndex),
    );
  });
}

/** True when driving on sounds unsafe. False means that nothing was flagged, not that it is safe. */
export function isUrgent(evidence: Evidence): boolean {
  return (
    isAffirmed(evidence, UNSAFE_CONCEPTS) ||
    listSymptoms(evidence).some((symptom) => UNSAFE_SYMPTOMS.includes(symptom)) ||
    UNSAFE_COMBINATIONS.some((combination) => findPairs(evidence, combination).length > 0) ||
    hasQualifiedCombination(evidence)
  );
}
