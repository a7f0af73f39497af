import type { Concept } from './concepts';
import { QUESTION_IDS, type AnswerId, type AssistantAnswers, type QuestionId } from './questions';

type ConceptsByAnswer<Question extends QuestionId> = Partial<
  Record<AnswerId<Question>, readonly Concept[]>
>;

/** A tapped answer counts as if the driver had typed these concepts. */
const ANSWER_CONCEPTS: { [Question in QuestionId]?: ConceptsByAnswer<Question> } = {
  noise_type: {
    squeal: ['squeal'],
    grinding: ['grinding'],
    clunk: ['clunk'],
    rattle: ['rattle'],
    hum: ['hum'],
    clicking: ['clicking'],
  },
  occurs_when: {
    braking: ['braking'],
    turning: ['turning'],
    bumps: ['bumps'],
    highway: ['highway'],
    accelerating: ['accelerating'],
    idle: ['idle'],
  },
  location: {
    front: ['front'],
    rear: ['rear'],
    under_hood: ['under_hood'],
    underneath: ['underneath'],
    cabin: ['cabin'],
  },
  leak_color: {
    brown_black: ['leak', 'dark'],
    red: ['leak', 'red'],
    green_orange: ['leak', 'coolant_color'],
    clear: ['leak', 'water'],
  },
  smoke_source: {
    under_hood: ['smoke', 'under_hood'],
    tailpipe: ['smoke', 'tailpipe'],
    wheel: ['smoke', 'wheel'],
    cabin: ['smoke', 'cabin'],
  },
  smoke_color: { white: ['smoke', 'white'], blue: ['smoke', 'blue'], black: ['smoke', 'dark'] },
  smell_type: {
    burning: ['burning_smell'],
    fuel: ['fuel_smell'],
    sweet: ['smell', 'sweet'],
    sulfur: ['sulfur'],
    musty: ['musty'],
  },
  which_light: {
    check_engine: ['check_engine'],
    oil_pressure: ['oil_pressure'],
    battery: ['warning_light', 'battery'],
    brake: ['warning_light', 'brake'],
    temperature: ['overheating'],
    tire_pressure: ['tire_pressure'],
  },
  light_flashing: { flashing: ['check_engine', 'flashing'] },
  start_behavior: {
    clicking: ['no_start', 'clicking'],
    slow_crank: ['slow_crank'],
    cranks: ['no_start', 'cranks'],
    silent: ['slow_crank'],
  },
  pedal_feel: { soft: ['weak_brakes'], pulsing: ['vibration', 'braking'] },
  steering_feel: { stiff: ['stiff_steering'], loose: ['steering', 'loose'] },
  running_hot: { yes: ['overheating'] },
  climate_fault: {
    no_cold_air: ['weak_climate'],
    no_heat: ['weak_climate'],
    no_airflow: ['weak_climate'],
  },
  tire_state: { flat: ['tire', 'flat'], air_loss: ['air_loss'] },
  which_tire: {
    front_left: ['front_left'],
    front_right: ['front_right'],
    rear_left: ['rear_left'],
    rear_right: ['rear_right'],
  },
  tire_quantity: {
    one: ['one', 'tire'],
    two: ['two', 'tire'],
    three: ['three', 'tire'],
    four: ['four', 'tire'],
  },
  which_axle: { front: ['front'], rear: ['rear'], both_axles: ['front', 'rear'] },
  glass_damage: { chip: ['chip'], crack: ['cracked'], view_blocked: ['glass', 'view_blocked'] },
};

export function listAnswerConcepts(answers: AssistantAnswers): (readonly Concept[])[] {
  return QUESTION_IDS.flatMap((questionId) => {
    const answerId = answers[questionId];
    const conceptsByAnswer: ConceptsByAnswer<QuestionId> = ANSWER_CONCEPTS[questionId] ?? {};
    const concepts = answerId && conceptsByAnswer[answerId];
    return concepts ? [concepts] : [];
  });
}
