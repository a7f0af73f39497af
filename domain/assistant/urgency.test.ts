import { describe, expect, it } from 'vitest';

import { triageText } from './triage-text';

// Model-written and model-labelled, and used during development: a regression set, not a benchmark.
describe('an indirectly worded hazard', () => {
  it.each([
    ['a failing joint', 'en', 'Shop told me the lower ball joint is about to go'],
    ['weak brakes', 'es', 'Tengo que pisar dos o tres veces para que agarre'],
    ['a door that opens', 'pt', 'A porta do motorista abre sozinha nas curvas'],
    ['exposed tire cord', 'fr', "On voit la ferraille à l'intérieur des pneus avant"],
    ['a rollaway', 'de', 'Auto rollt in Stellung P weg'],
    ['a dragging brake', 'it', 'Il cerchio davanti scotta'],
    ['a rapid coolant loss', 'pl', 'Dolewam płyn chłodniczy i od razu wszystko wylatuje'],
    ['skidding', 'ru', 'Машину кидает по всей дороге'],
    ['missing lug nuts', 'ar', 'العجلة ناقصها صامولتين'],
    ['unintended acceleration', 'zh', '松了油门车还自己往前冲'],
    ['the oil pressure lamp', 'ko', '빨간 주전자 모양 불이 들어와요'],
    ['headlights that cut out', 'vi', 'Ban đêm đèn pha tự tắt hết'],
  ] as const)('is flagged for %s in %s', (_, language, text) => {
    expect(triageText(text, language).urgent).toBe(true);
  });
});

it('flags any fault that forced the driver off the road', () => {
  expect(triageText('Something went wrong and I had to pull over', 'en').urgent).toBe(true);
});

it('flags a complaint about control that nothing routine explains', () => {
  expect(triageText("The car doesn't always follow the steering wheel", 'en').urgent).toBe(true);
});

it.each([
  "Low beams don't work",
  'Lost power steering on the way to work',
  'It overheated after work',
])('does not read "work" as a denial in %j', (text) => {
  expect(triageText(text, 'en').urgent).toBe(true);
});

it.each([
  'Front brakes on a 2012 F-150',
  'Brake fluid change',
  'Power steering flush',
  'Ball joints',
  '4 tires for a Ford Explorer, mostly highway driving',
  'Takes forever to warm up and I have a P0128',
])('does not flag the routine request %j', (text) => {
  expect(triageText(text, 'en').urgent).toBe(false);
});
