// The app imports this module, so it must not import the vocabulary.
import { z } from 'zod';

/** Each follow-up question with its answer ids, in display order. */
export const QUESTION_ANSWERS = {
  noise_type: ['squeal', 'grinding', 'clunk', 'rattle', 'hum', 'clicking', 'not_sure'],
  occurs_when: ['braking', 'turning', 'bumps', 'highway', 'accelerating', 'idle', 'not_sure'],
  location: ['front', 'rear', 'under_hood', 'underneath', 'cabin', 'not_sure'],
  leak_color: ['brown_black', 'red', 'green_orange', 'clear', 'not_sure'],
  smoke_source: ['under_hood', 'tailpipe', 'wheel', 'cabin', 'not_sure'],
  smoke_color: ['white', 'blue', 'black', 'not_sure'],
  smell_type: ['burning', 'fuel', 'sweet', 'sulfur', 'musty', 'not_sure'],
  which_light: [
    'check_engine',
    'oil_pressure',
    'battery',
    'brake',
    'temperature',
    'tire_pressure',
    'not_sure',
  ],
  light_flashing: ['steady', 'flashing', 'not_sure'],
  start_behavior: ['clicking', 'slow_crank', 'cranks', 'silent', 'not_sure'],
  battery_age: ['under_three_years', 'over_three_years', 'not_sure'],
  pedal_feel: ['as_usual', 'soft', 'pulsing', 'not_sure'],
  steering_feel: ['as_usual', 'stiff', 'loose', 'not_sure'],
  running_hot: ['yes', 'no', 'not_sure'],
  gearbox_type: ['automatic', 'manual', 'not_sure'],
  climate_fault: ['no_cold_air', 'no_heat', 'no_airflow', 'not_sure'],
  tire_state: ['flat', 'air_loss', 'holding_air', 'not_sure'],
  which_tire: ['front_left', 'front_right', 'rear_left', 'rear_right', 'not_sure'],
  has_spare: ['yes', 'no', 'not_sure'],
  tire_quantity: ['one', 'two', 'three', 'four', 'not_sure'],
  which_axle: ['front', 'rear', 'both_axles', 'not_sure'],
  oil_type: ['synthetic', 'conventional', 'not_sure'],
  inspection_type: ['state_inspection', 'emissions_test', 'pre_purchase', 'general_check'],
  glass_damage: ['chip', 'crack', 'view_blocked'],
  onset: ['today', 'days_ago', 'weeks_ago', 'not_sure'],
} as const;
export type QuestionId = keyof typeof QUESTION_ANSWERS;
export type AnswerId<Question extends QuestionId = QuestionId> =
  (typeof QUESTION_ANSWERS)[Question][number];

export const QUESTION_IDS = Object.keys(QUESTION_ANSWERS) as QuestionId[];
const ANSWER_IDS: AnswerId[] = [...new Set(Object.values(QUESTION_ANSWERS).flat())];

export const MAX_FOLLOW_UPS = 3;

function isAnswerTo(questionId: QuestionId, answerId: AnswerId): boolean {
  const answerIds: readonly AnswerId[] = QUESTION_ANSWERS[questionId];
  return answerIds.includes(answerId);
}

export const assistantAnswersSchema = z
  .partialRecord(z.enum(QUESTION_IDS), z.enum(ANSWER_IDS))
  .refine(
    (answers) =>
      QUESTION_IDS.every((questionId) => {
        const answerId = answers[questionId];
        return answerId === undefined || isAnswerTo(questionId, answerId);
      }),
    'answers holds an answer id that its question does not offer',
  );
export type AssistantAnswers = z.infer<typeof assistantAnswersSchema>;
