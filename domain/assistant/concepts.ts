// Every language maps its phrases to these concepts, so the rules are written once.
import { POSITION_IDS, SYMPTOM_IDS } from './summary';

/** Function words that change how neighboring concepts are read. */
const GRAMMAR_CONCEPTS = [
  'filler', // May appear between the words of a phrase: "the", "really".
  'ignore', // Consumes a look-alike, so that "tired" is not read as "tire".
  'contrast', // Starts a new clause: "but".
  'negation', // Denies the next symptom: "no".
  'ruled_out', // Denies the next component: "not the".
  'fine', // Denies what precedes it: "are fine".
  'replaced', // Marks components as past work: "changed".
  'need', // Marks components as requested work: "quote for".
] as const;

/** Parts of the car and kinds of work. A `_part` is more specific than its system's name. */
export const COMPONENT_CONCEPTS = [
  'tire',
  'tire_purchase',
  'tread',
  'sidewall',
  'tire_repair',
  'spare',
  'tire_pressure',
  'wheel',
  'rim',
  'wheel_work',
  'lug',
  'brake',
  'brake_part',
  'brake_fluid',
  'parking_brake',
  'pedal',
  'battery',
  'charging_part',
  'key',
  'oil',
  'oil_grade',
  'maintenance',
  'inspection',
  'official_inspection',
  'pre_purchase',
  'engine',
  'engine_part',
  'belt',
  'fuel',
  'throttle',
  'coolant',
  'cooling_part',
  'temperature',
  'transmission',
  'gear',
  'gearbox_type',
  'steering',
  'steering_wheel',
  'steering_joint',
  'suspension',
  'spring',
  'bearing',
  'climate',
  'vent',
  'electrical',
  'accessory',
  'wiper',
  'safety_lamp',
  'window',
  'exhaust',
  'tailpipe',
  'glass',
  'body',
  'panel',
  'other_work',
] as const;

export const FAULT_CONCEPTS = [
  ...SYMPTOM_IDS,
  'loud',
  'cranks',
  'jerking',
  'wobble',
  'blowout',
  'bald',
  'fire',
  'fumes',
  'oil_pressure',
  'steering_loss',
  'flashing',
  'soft',
  'stiff',
  'stuck',
  'bent',
  'drained',
  'low',
  'high',
  'uneven',
  'chip',
  'view_blocked',
  'collision',
  'danger',
  'runaway', // The car accelerates without the driver.
  'rollaway', // It moves although it is parked.
  'skidding',
  'scorching', // Too hot to touch, glowing or charred.
  'unlatched',
  'imminent_failure', // "About to snap", "rusted through".
  'fluid_loss', // A fluid runs out, rather than drips.
  'runs_cold',
] as const;

/** Circumstances and qualities, which mean little until they combine with a fault. */
const CONTEXT_CONCEPTS = [
  'braking',
  'turning',
  'bumps',
  'pothole',
  'highway',
  'driving',
  'accelerating',
  'idle',
  'starting',
  'parked',
  'onset',
  'age',
  'severe',
  'sudden',
  'rapid',
  'steady',
  'white',
  'blue',
  'dark',
  'red',
  'coolant_color',
  'water',
  'sweet',
  'sulfur',
  'musty',
  'hot_or_cold',
  'roadside', // The fault has already forced a stop.
  'mild',
  'alarming', // Worry, worsening or an extreme: "barely", "worse", "everywhere".
  'missing',
  'fastener',
  'cord', // What a tire's carcass looks like: "wires", "fabric".
  'hood_or_door',
  'restraint',
  'one',
  'two',
  'three',
  'four',
] as const;

export const CONCEPTS = [
  ...GRAMMAR_CONCEPTS,
  ...COMPONENT_CONCEPTS,
  ...FAULT_CONCEPTS,
  ...CONTEXT_CONCEPTS,
  ...POSITION_IDS,
] as const;
export type Concept = (typeof CONCEPTS)[number];

export const SPECIFIC_NOISES = [
  'squeal',
  'grinding',
  'clunk',
  'rattle',
  'hum',
  'clicking',
] as const;
export const NOISES = ['noise', 'loud', ...SPECIFIC_NOISES] as const;
/** Any of these shows that the text reports a problem, and does not just name a part. */
export const COMPLAINT_SIGNS = [
  ...FAULT_CONCEPTS,
  'negation',
  'contrast',
  'alarming',
  'sudden',
  'severe',
  'missing',
  'roadside',
  'pothole',
] as const;
export const BRAKES = ['brake', 'brake_part', 'brake_fluid'] as const;
export const TIRES = ['tire', 'tread', 'sidewall'] as const;

const COMPONENTS: ReadonlySet<Concept> = new Set(COMPONENT_CONCEPTS);
const FAULTS: ReadonlySet<Concept> = new Set(FAULT_CONCEPTS);

export function isComponent(concept: Concept): boolean {
  return COMPONENTS.has(concept);
}

export function isFault(concept: Concept): boolean {
  return FAULTS.has(concept);
}
