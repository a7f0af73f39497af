// Scale: 1 is a hint, 3 points at a category, 5 or more names it.
import type { RequestCategory } from '@/domain/requests/categories';

import { BRAKES, NOISES, TIRES, type Concept } from './concepts';
import type { Combination } from './evidence';

export type CategoryWeights = Partial<Record<RequestCategory, number>>;

/** Orders the categories when the text says nothing usable. */
export const PRIOR_WEIGHTS: CategoryWeights = {
  other: 0.6,
  engine: 0.4,
  inspection: 0.3,
  electrical: 0.2,
};

export const CONCEPT_WEIGHTS: Partial<Record<Concept, CategoryWeights>> = {
  tire: { tire_replacement: 2.4, flat_repair: 1.4, wheel_service: 1.2 },
  tire_purchase: { tire_replacement: 5 },
  tread: { tire_replacement: 3 },
  sidewall: { tire_replacement: 3.5, flat_repair: 0.5 },
  tire_repair: { flat_repair: 4.5 },
  spare: { flat_repair: 3, tire_replacement: 1 },
  tire_pressure: { flat_repair: 3, wheel_service: 3.2 },
  wheel: {
    wheel_service: 1.3,
    steering_suspension: 0.9,
    tire_replacement: 0.6,
    flat_repair: 0.5,
    brakes: 0.5,
  },
  rim: { wheel_service: 3.5 },
  wheel_work: { wheel_service: 6.5 },
  lug: { wheel_service: 5 },
  brake: { brakes: 4 },
  brake_part: { brakes: 5 },
  brake_fluid: { brakes: 5.5 },
  parking_brake: { brakes: 4.5 },
  pedal: { brakes: 1 },
  battery: { battery_starting: 4.2, electrical: 1.2 },
  charging_part: { battery_starting: 5, electrical: 1.2 },
  key: { battery_starting: 0.8, electrical: 1, other: 1 },
  oil: { oil_maintenance: 2.6, engine: 1.4 },
  oil_grade: { oil_maintenance: 3.5 },
  maintenance: { oil_maintenance: 5 },
  inspection: { inspection: 2.6 },
  official_inspection: { inspection: 6 },
  pre_purchase: { inspection: 6.5 },
  engine: { engine: 1.8 },
  engine_part: { engine: 4.5 },
  fuel: { engine: 1.3 },
  throttle: { engine: 1.2, transmission: 0.4 },
  coolant: { cooling: 4.5 },
  cooling_part: { cooling: 5 },
  temperature: { cooling: 1.8, climate: 0.4 },
  transmission: { transmission: 5.2 },
  gear: { transmission: 2.4 },
  gearbox_type: { transmission: 0.7 },
  steering: { steering_suspension: 4 },
  steering_wheel: { steering_suspension: 1.6, wheel_service: 1.2 },
  steering_joint: { steering_suspension: 5.5 },
  suspension: { steering_suspension: 5.2 },
  spring: { steering_suspension: 4 },
  bearing: { steering_suspension: 4.5, wheel_service: 2.5 },
  climate: { climate: 4.8 },
  vent: { climate: 2.2 },
  electrical: { electrical: 4.2 },
  accessory: { electrical: 3.2 },
  safety_lamp: { electrical: 4.2, glass_body: 0.5 },
  window: { electrical: 2, glass_body: 2 },
  exhaust: { exhaust: 5.2 },
  tailpipe: { exhaust: 3.8 },
  glass: { glass_body: 4.2 },
  body: { glass_body: 4.5 },
  panel: { glass_body: 1.8, electrical: 0.5, other: 0.4 },
  other_work: { other: 6 },

  noise: { engine: 0.5, steering_suspension: 0.7, exhaust: 0.4, brakes: 0.4 },
  loud: { exhaust: 1.2 },
  squeal: { brakes: 1.5, engine: 1.1, steering_suspension: 0.8 },
  grinding: { brakes: 1.8, steering_suspension: 0.8, transmission: 0.7 },
  clunk: { steering_suspension: 2, engine: 0.8, transmission: 0.6 },
  rattle: { exhaust: 1.1, steering_suspension: 1, engine: 0.9 },
  hum: { steering_suspension: 1.3, transmission: 0.7, wheel_service: 0.7, engine: 0.4 },
  clicking: { engine: 0.8, battery_starting: 1, steering_suspension: 0.8 },
  vibration: { wheel_service: 2, steering_suspension: 1.1, engine: 0.8, brakes: 0.6 },
  pulling: { wheel_service: 4.5, steering_suspension: 2, brakes: 0.7 },
  bouncing: { steering_suspension: 3.5 },
  leak: { engine: 1, cooling: 1.1, transmission: 0.5, oil_maintenance: 0.5 },
  smoke: { engine: 2.6, cooling: 0.9, exhaust: 0.9 },
  steam: { cooling: 4 },
  smell: { exhaust: 0.5, engine: 0.4, climate: 0.5 },
  burning_smell: { engine: 1.4, electrical: 1.1, brakes: 0.9, transmission: 0.5 },
  fuel_smell: { engine: 4.5, exhaust: 1, other: 0.8 },
  overheating: { cooling: 6.5, engine: 1 },
  no_start: { battery_starting: 4.5, engine: 2.2, electrical: 0.9 },
  slow_crank: { battery_starting: 6, electrical: 0.8 },
  cranks: { battery_starting: 1.4, engine: 1.4 },
  dead_battery: { battery_starting: 7, electrical: 1.8 },
  stalling: { engine: 4, battery_starting: 0.9, electrical: 0.5, transmission: 0.4 },
  rough_running: { engine: 5.2 },
  jerking: { engine: 2, transmission: 2.2 },
  power_loss: { engine: 4.2, transmission: 1.3, exhaust: 0.5 },
  check_engine: { engine: 3.8, exhaust: 0.6 },
  warning_light: { electrical: 1.2, engine: 0.6 },
  oil_pressure: { engine: 5.2, oil_maintenance: 2.8 },
  shift_trouble: { transmission: 6 },
  weak_brakes: { brakes: 7 },
  stiff_steering: { steering_suspension: 6 },
  steering_loss: { steering_suspension: 6 },
  flat: { flat_repair: 5, tire_replacement: 1 },
  air_loss: { flat_repair: 5.5, wheel_service: 0.6 },
  puncture: { flat_repair: 3 },
  blowout: { tire_replacement: 5.5, flat_repair: 2 },
  bulge: { tire_replacement: 1 },
  soft: { brakes: 1.2 },
  wobble: { wheel_service: 0.5, steering_suspension: 0.5 },
  bald: { tire_replacement: 5.5 },
  dent: { glass_body: 3.5 },
  chip: { glass_body: 2 },
  cracked: { glass_body: 0.8 },
  collision: { glass_body: 3 },
  rust: { glass_body: 1.6, exhaust: 0.8 },
  weak_climate: { climate: 5.5, cooling: 0.7 },
  not_working: { electrical: 1 },
  flashing: { electrical: 0.9 },
  drained: { battery_starting: 1.4 },
  fire: { engine: 1.5, electrical: 1.5 },
  fumes: { exhaust: 5 },
  runaway: { engine: 2.5, transmission: 1 },
  rollaway: { transmission: 2.5, brakes: 2 },
  skidding: { steering_suspension: 1.5, tire_replacement: 1.2 },
  fluid_loss: { cooling: 1.2, engine: 0.6 },
  runs_cold: { cooling: 3.5 },
  restraint: { other: 2 },

  braking: { brakes: 1.6 },
  turning: { steering_suspension: 0.8 },
  bumps: { steering_suspension: 2 },
  pothole: { wheel_service: 1.6, steering_suspension: 1.5, tire_replacement: 0.7 },
  accelerating: { engine: 0.9, transmission: 0.8 },
  idle: { engine: 1.6 },
  starting: { battery_starting: 1.1, engine: 0.6 },
  sulfur: { exhaust: 4.5, battery_starting: 0.8 },
  musty: { climate: 3.5 },
  under_hood: { engine: 1.2, cooling: 0.5 },
};

interface WeightedCombination extends Combination {
  weights: CategoryWeights;
}

function createCombination(
  range: Combination['range'],
  first: readonly Concept[],
  second: readonly Concept[],
  weights: CategoryWeights,
): WeightedCombination {
  return { range, first, second, weights };
}

export const COMBINATION_WEIGHTS: readonly WeightedCombination[] = [
  // Tires and wheels
  createCombination('near', [...TIRES, 'wheel'], ['worn', 'bulge'], { tire_replacement: 4 }),
  createCombination('near', TIRES, ['cracked'], { tire_replacement: 3.5 }),
  createCombination('sentence', TIRES, ['cord'], { tire_replacement: 2.5, electrical: -2 }),
  createCombination('sentence', ['wheel'], ['fastener'], { wheel_service: 4 }),
  // The key to a locking lug nut is no job for a locksmith.
  createCombination('near', ['lug'], ['other_work'], { wheel_service: 3, other: -3 }),
  createCombination('near', ['tire'], ['warning_light'], { flat_repair: 3, wheel_service: 2.5 }),
  createCombination('near', ['tire'], ['two', 'four'], { tire_replacement: 0.8 }),
  createCombination('sentence', ['sidewall'], ['puncture', 'cracked', 'bulge'], {
    tire_replacement: 5,
  }),
  createCombination('text', [...TIRES, 'wheel'], ['puncture'], { flat_repair: 4 }),
  createCombination('near', ['tire', 'tire_pressure'], ['leak', 'low', 'soft'], {
    flat_repair: 3.5,
  }),
  createCombination('sentence', [...TIRES, 'worn'], ['uneven'], {
    wheel_service: 7,
    steering_suspension: 1.5,
  }),
  createCombination('near', ['rim', 'wheel'], ['bent', 'dent', 'cracked'], {
    wheel_service: 4,
    glass_body: -2,
  }),
  createCombination('text', ['vibration'], ['highway'], {
    wheel_service: 4,
    steering_suspension: 1,
  }),
  createCombination('sentence', ['vibration'], ['steering_wheel', 'steering', 'wheel', 'tire'], {
    wheel_service: 2,
  }),
  createCombination('near', ['steering_wheel'], ['bent'], { wheel_service: 4 }),

  // Brakes
  createCombination('text', NOISES, ['braking'], { brakes: 4 }),
  createCombination('sentence', ['vibration', 'pulling'], ['brake'], { brakes: 4 }),
  createCombination('text', ['vibration', 'pulling'], ['braking'], {
    brakes: 6.5,
    wheel_service: -3,
  }),
  createCombination('near', [...BRAKES, 'pedal'], ['soft', 'stiff', 'vibration'], { brakes: 3 }),
  createCombination('near', BRAKES, [...NOISES, 'warning_light', 'stuck', 'leak', 'worn'], {
    brakes: 2.5,
  }),
  createCombination('sentence', ['wheel', 'rim'], ['burning_smell', 'smoke', 'scorching'], {
    brakes: 5.5,
  }),
  createCombination('near', ['wheel', 'rim', ...BRAKES], ['overheating'], {
    brakes: 5,
    cooling: -6,
  }),
  createCombination('near', ['wheel', 'rim'], ['hot_or_cold'], { brakes: 3 }),

  // Steering and suspension
  createCombination('text', NOISES, ['bumps', 'pothole'], { steering_suspension: 3.5 }),
  createCombination('text', NOISES, ['turning', 'steering_wheel'], { steering_suspension: 3.5 }),
  createCombination(
    'near',
    ['steering', 'steering_wheel', 'turning'],
    ['stiff', 'loose', 'stuck'],
    {
      steering_suspension: 4.5,
    },
  ),
  createCombination('sentence', ['hum'], ['highway', 'wheel'], {
    steering_suspension: 2.5,
    wheel_service: 1.5,
  }),

  // Starting and charging
  createCombination('near', ['starting'], ['grinding', 'key'], { battery_starting: 2 }),
  createCombination('text', ['no_start'], ['fuel', 'accelerating', 'throttle', 'rough_running'], {
    engine: 2.5,
  }),
  createCombination('text', ['no_start', 'starting'], ['clicking'], { battery_starting: 2.5 }),
  createCombination('text', ['no_start'], ['cranks'], { engine: 4, battery_starting: -1.5 }),
  createCombination('text', ['no_start', 'drained'], ['parked'], { battery_starting: 2 }),
  createCombination(
    'near',
    ['battery'],
    ['drained', 'low', 'warning_light', 'not_working', 'rust'],
    {
      battery_starting: 3,
    },
  ),
  // Lights and radio are how drivers describe the state of the battery.
  createCombination(
    'text',
    ['no_start', 'slow_crank', 'dead_battery'],
    ['accessory', 'safety_lamp', 'warning_light'],
    { battery_starting: 2, electrical: -1 },
  ),

  // Engine, fluids and exhaust
  // A stalled engine takes the power steering with it.
  createCombination('text', ['stalling'], ['steering_loss', 'highway', 'driving'], { engine: 2.5 }),
  // Air conditioning loads the engine, so it is often the trigger and not the fault.
  createCombination('text', ['climate'], ['overheating', 'stalling', 'rough_running'], {
    climate: -2.5,
  }),
  createCombination('sentence', [...NOISES, 'vibration'], ['engine', 'under_hood', 'idle'], {
    engine: 2.6,
  }),
  createCombination('sentence', ['squeal', 'rattle', 'clunk'], ['starting', 'accelerating'], {
    engine: 1.8,
  }),
  createCombination('near', ['oil'], ['leak', 'fluid_loss', 'burning_smell', 'smoke'], {
    engine: 4,
  }),
  createCombination('near', ['oil'], ['need'], { oil_maintenance: 2 }),
  createCombination('near', ['fuel'], ['leak', 'smell'], { engine: 3.5, other: 1 }),
  createCombination('near', ['throttle'], ['stuck'], { engine: 4 }),
  createCombination('near', ['leak'], ['dark'], { engine: 3, oil_maintenance: 1.5 }),
  createCombination('near', ['leak'], ['red'], { transmission: 4.5, steering_suspension: 1.5 }),
  createCombination('near', ['leak'], ['coolant_color', 'coolant', 'cooling_part'], {
    cooling: 4.5,
  }),
  createCombination('near', ['coolant'], ['low'], { cooling: 2.5 }),
  createCombination('near', ['leak'], ['water'], { climate: 1.6, cooling: 1.2, glass_body: 1.2 }),
  createCombination('sentence', ['smell', 'leak', 'smoke'], ['sweet'], { cooling: 4 }),
  createCombination('near', ['temperature'], ['high', 'red', 'warning_light'], { cooling: 4.5 }),
  createCombination('near', ['smoke'], ['blue', 'dark'], { engine: 3.5 }),
  createCombination('near', ['smoke'], ['white'], { engine: 2.5, cooling: 2 }),
  // Smoke leaves through the exhaust, but its cause is in the engine.
  createCombination('sentence', ['smoke'], ['tailpipe'], { engine: 1, exhaust: -1.5 }),
  createCombination('sentence', ['rattle', 'loud', 'loose'], ['underneath'], {
    exhaust: 4.5,
    engine: -1,
  }),
  createCombination('sentence', ['loud'], ['accelerating', 'throttle'], { exhaust: 1.5 }),
  createCombination(
    'near',
    ['tailpipe', 'exhaust'],
    [...NOISES, 'leak', 'rust', 'loose', 'cracked', 'smell', 'puncture'],
    { exhaust: 3.5 },
  ),

  // Transmission
  createCombination('text', ['transmission'], ['vibration', 'hum', 'jerking'], { transmission: 2 }),
  createCombination(
    'sentence',
    ['gear'],
    ['jerking', 'grinding', 'clunk', 'stuck', 'stiff', 'hum', 'not_working', 'power_loss'],
    { transmission: 3.2 },
  ),
  createCombination(
    'near',
    ['transmission'],
    ['leak', 'soft', 'jerking', 'overheating', 'oil', ...NOISES],
    {
      transmission: 3,
    },
  ),

  // Cabin, electrical and body
  createCombination('sentence', ['temperature'], ['cabin', 'vent'], { climate: 2.5 }),
  createCombination('near', ['clicking'], ['cabin'], { climate: 2, electrical: 1.5 }),
  createCombination('sentence', ['vent', 'climate'], ['hot_or_cold', 'smell', 'not_working'], {
    climate: 2.5,
  }),
  createCombination(
    'near',
    ['window', 'accessory', 'safety_lamp'],
    ['not_working', 'stuck', 'flashing', 'drained'],
    { electrical: 3 },
  ),
  // Wipers are said to die in the same words as an engine.
  createCombination('near', ['wiper'], ['stalling'], { electrical: 3, engine: -3 }),
  createCombination('sentence', ['smoke', 'burning_smell'], ['cabin', 'electrical', 'accessory'], {
    electrical: 3.5,
  }),
  createCombination(
    'near',
    ['window', 'glass', 'panel'],
    ['cracked', 'chip', 'dent', 'rust', 'leak', 'water', 'bent'],
    { glass_body: 3.5 },
  ),
  createCombination('near', ['glass'], ['loose', 'missing'], { glass_body: 3 }),
  createCombination('near', ['safety_lamp'], ['cracked', 'collision'], { glass_body: 3 }),
  createCombination('near', ['inspection', 'official_inspection'], ['need'], { inspection: 1 }),
];
