import type { RequestCategory } from '@/domain/requests/categories';

import { NOISES, SPECIFIC_NOISES, type Concept } from './concepts';
import { isAffirmed, isMentioned, type Evidence } from './evidence';
import { MAX_FOLLOW_UPS, type QuestionId } from './questions';
import { POSITION_IDS, type AssistantSummary } from './summary';
import { findTireQuantity } from './tire-quantity';

interface FollowUp {
  questionId: QuestionId;
  /** Asked only in these categories; in any if omitted. */
  categories?: readonly RequestCategory[];
  /** Asked only when one of these is affirmed; always if omitted. */
  triggers?: readonly Concept[];
  /** A mention of any of these, even a denial, already answers the question. */
  answeredBy: readonly Concept[];
}

const AXLE_POSITIONS = [
  'front',
  'rear',
  'front_left',
  'front_right',
  'rear_left',
  'rear_right',
] as const;

/** In priority order: safety, then what settles the category, then what a shop needs to quote. */
const FOLLOW_UPS: readonly FollowUp[] = [
  {
    questionId: 'smoke_source',
    triggers: ['smoke'],
    answeredBy: ['under_hood', 'engine', 'tailpipe', 'exhaust', 'wheel', 'brake', 'cabin', 'vent'],
  },
  {
    questionId: 'smell_type',
    triggers: ['smell'],
    answeredBy: [
      'burning_smell',
      'fuel_smell',
      'sweet',
      'sulfur',
      'musty',
      'fumes',
      'tailpipe',
      'coolant',
    ],
  },
  {
    questionId: 'which_light',
    triggers: ['warning_light'],
    answeredBy: [
      'check_engine',
      'oil_pressure',
      'battery',
      'brake',
      'brake_part',
      'parking_brake',
      'temperature',
      'coolant',
      'tire_pressure',
      'electrical',
      'maintenance',
      'steering',
    ],
  },
  { questionId: 'light_flashing', triggers: ['check_engine'], answeredBy: ['flashing', 'steady'] },
  {
    questionId: 'pedal_feel',
    categories: ['brakes'],
    answeredBy: ['weak_brakes', 'pedal', 'soft', 'stiff', 'vibration'],
  },
  {
    questionId: 'running_hot',
    categories: ['cooling'],
    answeredBy: ['overheating', 'temperature'],
  },
  { questionId: 'tire_state', categories: ['flat_repair'], answeredBy: ['flat', 'air_loss'] },
  {
    questionId: 'start_behavior',
    triggers: ['no_start'],
    answeredBy: ['clicking', 'slow_crank', 'cranks', 'dead_battery'],
  },
  {
    questionId: 'leak_color',
    triggers: ['leak'],
    answeredBy: [
      'dark',
      'red',
      'coolant_color',
      'water',
      'oil',
      'coolant',
      'cooling_part',
      'fuel',
      'brake_fluid',
      'transmission',
      'steering',
      'suspension',
      'tire',
      'air_loss',
      'tailpipe',
      'exhaust',
      'climate',
      'glass',
    ],
  },
  { questionId: 'smoke_color', triggers: ['smoke'], answeredBy: ['white', 'blue', 'dark'] },
  { questionId: 'noise_type', triggers: ['noise'], answeredBy: SPECIFIC_NOISES },
  {
    questionId: 'occurs_when',
    triggers: [...NOISES, 'vibration', 'jerking', 'rough_running', 'stalling'],
    answeredBy: [
      'braking',
      'brake',
      'turning',
      'bumps',
      'pothole',
      'highway',
      'accelerating',
      'idle',
      'starting',
      'no_start',
      'gear',
      'climate',
    ],
  },
  {
    questionId: 'steering_feel',
    categories: ['steering_suspension'],
    answeredBy: ['stiff_steering', 'steering', 'stiff', 'loose'],
  },
  { questionId: 'tire_quantity', categories: ['tire_replacement'], answeredBy: [] },
  { questionId: 'which_tire', categories: ['flat_repair'], answeredBy: AXLE_POSITIONS },
  { questionId: 'has_spare', triggers: ['flat', 'blowout'], answeredBy: ['spare'] },
  {
    questionId: 'which_axle',
    categories: ['brakes', 'steering_suspension'],
    triggers: ['brake', 'brake_part', 'suspension', 'spring', 'bearing', ...NOISES],
    answeredBy: [...AXLE_POSITIONS, 'four'],
  },
  {
    questionId: 'location',
    categories: ['other', 'engine', 'exhaust', 'wheel_service'],
    triggers: NOISES,
    answeredBy: [...POSITION_IDS, 'engine', 'engine_part', 'exhaust', 'tailpipe', 'wheel'],
  },
  { questionId: 'battery_age', categories: ['battery_starting'], answeredBy: ['replaced', 'age'] },
  { questionId: 'gearbox_type', categories: ['transmission'], answeredBy: ['gearbox_type'] },
  {
    questionId: 'climate_fault',
    categories: ['climate'],
    answeredBy: ['weak_climate', 'hot_or_cold', 'smell', 'leak', ...NOISES],
  },
  { questionId: 'oil_type', categories: ['oil_maintenance'], answeredBy: ['oil_grade'] },
  {
    questionId: 'inspection_type',
    categories: ['inspection'],
    answeredBy: ['official_inspection', 'pre_purchase'],
  },
  {
    questionId: 'glass_damage',
    categories: ['glass_body'],
    triggers: ['glass'],
    answeredBy: ['chip', 'cracked', 'view_blocked', 'leak'],
  },
  {
    questionId: 'onset',
    triggers: [
      ...NOISES,
      'vibration',
      'pulling',
      'leak',
      'check_engine',
      'rough_running',
      'stalling',
      'power_loss',
      'shift_trouble',
      'weak_climate',
      'not_working',
    ],
    answeredBy: ['onset', 'age'],
  },
];

/** Returns the most useful open question, or null when none is left or the limit is reached. */
export function selectFollowUp(
  evidence: Evidence,
  summary: AssistantSummary,
  isCategorySettled: boolean,
  typedQuestionIds: readonly QuestionId[],
): QuestionId | null {
  const askedQuestionIds = new Set([...Object.keys(summary.answers), ...typedQuestionIds]);
  if (askedQuestionIds.size >= MAX_FOLLOW_UPS) return null;
  const followUp = FOLLOW_UPS.find(({ questionId, categories, triggers, answeredBy }) => {
    // While the category is a guess, only a symptom in the text justifies a question.
    if (!isCategorySettled && !triggers) return false;
    if (isCategorySettled && categories && !categories.includes(summary.category)) return false;
    if (triggers && !isAffirmed(evidence, triggers)) return false;
    if (questionId === 'which_axle' && (!isCategorySettled || summary.answers.location))
      return false;
    if (questionId === 'tire_quantity' && findTireQuantity(evidence) !== null) return false;
    if (summary.symptoms.some((symptom) => answeredBy.includes(symptom))) return false;
    return !askedQuestionIds.has(questionId) && !isMentioned(evidence, answeredBy);
  });
  return followUp?.questionId ?? null;
}
