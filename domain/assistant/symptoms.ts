import { SPECIFIC_NOISES, TIRES, type Concept } from './concepts';
import { findPairs, isAffirmed, type Combination, type Evidence } from './evidence';
import { SYMPTOM_IDS, type SymptomId } from './summary';

/** Finer concepts that the summary reports under a broader symptom. */
const SYNONYMS: Partial<Record<SymptomId, readonly Concept[]>> = {
  noise: ['loud'],
  rough_running: ['jerking'],
  warning_light: ['oil_pressure'],
  stiff_steering: ['steering_loss'],
  smell: ['fumes', 'sulfur', 'musty'],
  flat: ['blowout'],
  worn: ['bald'],
  cracked: ['chip'],
};

/** Symptoms that drivers also describe in two parts: "the battery is completely dead". */
const COMPOSITES: Partial<Record<SymptomId, Combination>> = {
  dead_battery: { range: 'near', first: ['battery'], second: ['drained'] },
  weak_brakes: { range: 'near', first: ['brake', 'braking'], second: ['soft', 'not_working'] },
  stiff_steering: {
    range: 'near',
    first: ['steering', 'steering_wheel', 'wheel'],
    second: ['stiff'],
  },
  fuel_smell: { range: 'near', first: ['fuel'], second: ['smell'] },
  overheating: { range: 'near', first: ['temperature'], second: ['high', 'red'] },
  air_loss: { range: 'near', first: ['tire', 'tire_pressure'], second: ['leak', 'low'] },
  shift_trouble: { range: 'near', first: ['gear'], second: ['stuck', 'stiff', 'jerking'] },
};

/** A general symptom is dropped when a more specific one is present. */
const SUPERSEDED_BY: Partial<Record<SymptomId, readonly SymptomId[]>> = {
  noise: SPECIFIC_NOISES,
  smell: ['burning_smell', 'fuel_smell'],
  warning_light: ['check_engine'],
  leak: ['air_loss'],
  not_working: ['weak_brakes', 'weak_climate', 'no_start'],
};

const TIRE_BULGE: Combination = {
  range: 'sentence',
  first: ['bulge'],
  second: [...TIRES, 'wheel', 'tire_purchase'],
};
const SOFT_PEDAL: Combination = { range: 'sentence', first: ['pedal'], second: ['soft'] };

function hasSymptom(evidence: Evidence, symptom: SymptomId): boolean {
  // Bubbles and screws are tire damage only when the text is about a tire.
  if (symptom === 'bulge') return findPairs(evidence, TIRE_BULGE).length > 0;
  if (
    symptom === 'puncture' &&
    !isAffirmed(evidence, [...TIRES, 'wheel', 'flat', 'air_loss', 'tire_repair'])
  )
    return false;
  // An unnamed pedal is the brake pedal unless the text is about the clutch.
  if (
    symptom === 'weak_brakes' &&
    !isAffirmed(evidence, ['transmission']) &&
    findPairs(evidence, SOFT_PEDAL).length > 0
  )
    return true;
  const composite = COMPOSITES[symptom];
  if (composite && findPairs(evidence, composite).length > 0) return true;
  return isAffirmed(evidence, [symptom, ...(SYNONYMS[symptom] ?? [])]);
}

export function listSymptoms(evidence: Evidence): SymptomId[] {
  const symptoms = SYMPTOM_IDS.filter((symptom) => hasSymptom(evidence, symptom));
  return symptoms.filter(
    (symptom) => !SUPERSEDED_BY[symptom]?.some((specific) => symptoms.includes(specific)),
  );
}
