import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LANGUAGES } from '@/domain/common/languages';

import examples from './triage-examples.json';
import { triageText } from './triage-text';

// Model-written and model-labelled, and used during development: a regression set, not a benchmark.
describe.each(LANGUAGES)('triageText in %s', (language) => {
  it.each(examples[language])('reads $text', ({ text, category, urgent }) => {
    const triage = triageText(text, language);
    expect({ category: triage.categories[0], urgent: triage.urgent }).toEqual({ category, urgent });
  });
});

describe('category', () => {
  it.each([
    ['a component said to be fine', "The brakes are fine, it's the heater", 'en', 'climate'],
    ['a component ruled out', "It's not the battery, the radio is silent", 'en', 'electrical'],
    [
      'work already done',
      'Replaced the pads, rotors and calipers. It pulls to the left',
      'en',
      'wheel_service',
    ],
    [
      'work requested with a participle',
      'The radio is old and I need the pads replaced',
      'en',
      'brakes',
    ],
    ['typos', 'my transmision is sliping', 'en', 'transmission'],
    ['missing accents', 'may lanh khong mat', 'vi', 'climate'],
    ['an English word in Chinese', '我的alternator坏了', 'zh', 'battery_starting'],
    ['a German compound', 'Bremsgeräusche', 'de', 'brakes'],
    ['a fault code alone', 'P0741', 'en', 'transmission'],
    ['a tire size alone', '225/45R17', 'ko', 'tire_replacement'],
  ] as const)('accounts for %s', (_, text, language, expected) => {
    expect(triageText(text, language).categories[0]).toBe(expected);
  });

  it('is not confident about text that names nothing', () => {
    expect(triageText('Hello, can you help?', 'en').isConfident).toBe(false);
  });
});

describe('details', () => {
  it('omits denied symptoms', () => {
    expect(triageText('No smoke or leaks, just a rattle', 'en').symptoms).toEqual(['rattle']);
  });

  it('does not flag a denied hazard', () => {
    expect(triageText("It isn't overheating", 'en').urgent).toBe(false);
  });

  it.each([
    ['the front driver side tire', 'en', ['front_left']],
    ['front left and rear right tires', 'en', ['front_left', 'rear_right']],
    ['la llanta trasera derecha', 'es', ['rear_right']],
    ['左前轮有异响', 'zh', ['front_left']],
    ['the steering wheel clunks when turning right', 'en', []],
  ] as const)('finds the positions in %j', (text, language, expected) => {
    expect(triageText(text, language).positions).toEqual(expected);
  });

  it('normalizes and deduplicates fault codes', () => {
    expect(triageText('p0301, PO420, P0301, Mercedes C300, P225/45R17', 'en').faultCodes).toEqual([
      'P0301',
      'P0420',
    ]);
  });

  it.each([
    ['two new front tires', 'en', 2],
    ['4 tires. Actually 2 tires', 'en', 2],
    ['my tires are 4 years old', 'en', null],
    ['想换四条轮胎', 'zh', 4],
    ['타이어 4개', 'ko', 4],
  ] as const)('finds the tire quantity in %j', (text, language, expected) => {
    expect(triageText(text, language).tireQuantity).toBe(expected);
  });
});

describe('properties', () => {
  it('returns three distinct categories for any text', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        fc.constantFrom(...LANGUAGES),
        (text, language) => {
          expect(new Set(triageText(text, language).categories).size).toBe(3);
        },
      ),
    );
  });

  it('flags a hazard whatever sentences precede it', () => {
    const sentences = fc.array(fc.constantFrom(...examples.en.map(({ text }) => text)), {
      maxLength: 60,
      size: 'max',
    });
    fc.assert(
      fc.property(sentences, (texts) => {
        expect(triageText([...texts, 'The brake pedal feels soft'].join('. '), 'en').urgent).toBe(
          true,
        );
      }),
    );
  });
});
