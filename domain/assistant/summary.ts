// The app imports this module, so it must not import the vocabulary.
import { z } from 'zod';

import { REQUEST_CATEGORIES, type RequestCategory } from '@/domain/requests/categories';

import { assistantAnswersSchema, type AnswerId, type QuestionId } from './questions';

export const SYMPTOM_IDS = [
  'noise',
  'squeal',
  'grinding',
  'clunk',
  'rattle',
  'hum',
  'clicking',
  'vibration',
  'pulling',
  'bouncing',
  'leak',
  'smoke',
  'steam',
  'smell',
  'burning_smell',
  'fuel_smell',
  'overheating',
  'no_start',
  'slow_crank',
  'dead_battery',
  'stalling',
  'rough_running',
  'power_loss',
  'check_engine',
  'warning_light',
  'shift_trouble',
  'weak_brakes',
  'stiff_steering',
  'loose',
  'flat',
  'air_loss',
  'puncture',
  'bulge',
  'worn',
  'cracked',
  'dent',
  'rust',
  'weak_climate',
  'not_working',
] as const;
export type SymptomId = (typeof SYMPTOM_IDS)[number];

export const POSITION_IDS = [
  'front_left',
  'front_right',
  'rear_left',
  'rear_right',
  'front',
  'rear',
  'left',
  'right',
  'under_hood',
  'underneath',
  'cabin',
] as const;
export type PositionId = (typeof POSITION_IDS)[number];

export const MAX_FAULT_CODES = 10;

/** An OBD-II diagnostic trouble code, such as P0301. */
const faultCodeSchema = z.string().regex(/^[PBCU][0-3][0-9A-F]{3}$/);

export const assistantSummarySchema = z.object({
  category: z.enum(REQUEST_CATEGORIES),
  symptoms: z.array(z.enum(SYMPTOM_IDS)).max(SYMPTOM_IDS.length),
  positions: z.array(z.enum(POSITION_IDS)).max(POSITION_IDS.length),
  faultCodes: z.array(faultCodeSchema).max(MAX_FAULT_CODES),
  answers: assistantAnswersSchema,
  /** True when driving on sounds unsafe. False means "not flagged", never "safe". */
  urgent: z.boolean(),
});
export type AssistantSummary = z.infer<typeof assistantSummarySchema>;

export type AssistantStep =
  | { type: 'question'; questionId: QuestionId; answerIds: readonly AnswerId[] }
  | { type: 'choose_category'; categories: RequestCategory[] }
  | { type: 'confirm' };

export interface AssistantTurn {
  summary: AssistantSummary;
  /** The three best categories, best first. */
  candidates: RequestCategory[];
  tireQuantity: number | null;
  nextStep: AssistantStep;
}
