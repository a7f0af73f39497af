import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  findTireSize,
  findTireSizes,
  parseTireSize,
  splitTireSize,
  tireSizeSchema,
} from './tire-size';

const anyDimensions = fc.record({
  width: fc.integer({ min: 25, max: 71 }).map((step) => step * 5),
  aspect: fc.integer({ min: 5, max: 17 }).map((step) => step * 5),
  rim: fc.integer({ min: 13, max: 24 }),
});

describe('parseTireSize', () => {
  it.each([
    '205/55R16',
    '205/55r16',
    ' 205 / 55 R 16 ',
    '205 55 16',
    '205x55x16',
    '205\\55\\16',
    '205.55.16',
    '205, 55, 16',
    '205—55—16',
    '2055516',
    '20555r16',
    '205/5516',
    '205/55/R16',
    '205/55 R-16',
    '205R55/16',
    'p205/55r16',
    'HL205/55R16',
    '205/55 ZR 16 (91Y) XL',
    '205/55ZRF16',
    '205/55HR16',
    '205/55R1691V',
    '205/55R16/XL',
    '205/55R16 91T',
    '205/55R16T',
    '205/55 16"',
    '205/55 Р16',
    'R16 205/55',
    '16" 205/55',
    '205/R55/16',
    '205/55 on 16s',
    '205 slash 55 R 16',
    '205 by 55 by 16',
    '205/55 rin 16',
    '２０５／５５Ｒ１６',
    '٢٠٥/٥٥/١٦',
    '\u200f۲۰۵/۵۵R۱۶',
  ])('reads "%s" as 205/55R16', (input) => {
    expect(parseTireSize(input)).toEqual({ size: '205/55R16' });
  });

  it.each([
    ['lt 245/75/16', 'LT245/75R16'],
    ['LT2457516', 'LT245/75R16'],
    ['245/75R16LT', 'LT245/75R16'],
    ['245/75r16 lt', 'LT245/75R16'],
    ['LT245/75R16/E 120/116S', 'LT245/75R16'],
    ['LT235/75R15C', 'LT235/75R15'],
    ['ST205/75D15', 'ST205/75R15'],
    ['ST205/75R15 2057515', 'ST205/75R15'],
    ['T125/70D16', 'T125/70R16'],
    ['235/65R16C', '235/65R16C'],
    ['235/65 r16 c 121/119R', '235/65R16C'],
    ['185/75 Р16С', '185/75R16C'],
    ['185/75 R16 C Cargo', '185/75R16C'],
    ['215/75C R16', '215/75R16C'],
    ['225/70R19.5', '225/70R19.5'],
    ['225/70 R19,5', '225/70R19.5'],
    ['L/T 245/75R16', 'LT245/75R16'],
    ['225/70R195', '225/70R19.5'],
    ['22570195', '225/70R19.5'],
  ])('keeps the tire class and rim of "%s"', (input, size) => {
    expect(parseTireSize(input)).toEqual({ size });
  });

  it.each([
    '31x10.50R15LT',
    'LT37X/12.5R20',
    '33 x 12.5 x 20',
    '31/10.50R15',
    '30/950R15',
    '33125020',
    'AT25x8-12',
    '11R22.5',
    '16 1/4 x 6 x 11 1/4',
    '185R14C',
    '7.50-16',
    '220/55R390',
    '90/90-21',
  ])('reports "%s" as unsupported', (input) => {
    expect(parseTireSize(input)).toEqual({ problem: 'unsupported' });
  });

  it.each([
    '120/70ZR17',
    '124/45R17',
    '356/45R17',
    '225/20R17',
    '225/90R17',
    '225/45R12',
    '285/75R24.5',
    '3854517',
  ])('reports "%s" as out of range', (input) => {
    expect(parseTireSize(input)).toEqual({ problem: 'out-of-range' });
  });

  it.each([
    '',
    '205',
    '205/55',
    '205/55R',
    '205/55R1',
    '205/55R166',
    '55R16',
    '1205/55R16',
    '206/55R16',
    'winter',
    '5550142',
    '2055550142',
    '16x6.5 5x114.3 ET40',
    '17X7 6-139.7',
    '2024-05-16',
    '5W-30',
    '205/55R16 225/50R17',
  ])('reports "%s" as invalid', (input) => {
    expect(parseTireSize(input)).toEqual({ problem: 'invalid' });
  });

  it('reads any size in range with any prefix and separators', () => {
    fc.assert(
      fc.property(
        anyDimensions,
        fc.constantFrom('', 'lt', 'LT', 'ST', 't'),
        fc.constantFrom('', '/', ' ', '-', 'x', '\\', ' / '),
        fc.constantFrom('', '/', ' ', '-', 'x', 'R', 'r', ' ZR', ' R ', 'Р'),
        ({ width, aspect, rim }, prefix, firstSeparator, secondSeparator) => {
          expect(
            parseTireSize(`${prefix}${width}${firstSeparator}${aspect}${secondSeparator}${rim}`),
          ).toEqual({
            size: `${prefix.toUpperCase()}${width}/${aspect}R${rim}`,
          });
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe('findTireSize', () => {
  it.each([
    ['Acme Trail A/T 265/70R17 115T', '265/70R17'],
    ['Acme Sport GT 215/60R16', '215/60R16'],
    ['Acme Sport ST 275/55R20', '275/55R20'],
    ['Acme Hauler ST 205/75R15', 'ST205/75R15'],
    ['215/60R16 Cruiser', '215/60R16'],
    ['205/75R15 C Load', '205/75R15'],
    ['265/70R17 LTX M/S', '265/70R17'],
    ['Acme 330 215/60R16', '215/60R16'],
    ['2018 Civic, need 4 215 55 16 tires', '215/55R16'],
    ['轮胎是2155516吗', '215/55R16'],
  ])('finds the size in "%s"', (text, expected) => {
    expect(findTireSize(text)).toBe(expected);
  });

  it.each(['call 205-555-0116', 'code P0420 at 125000 miles', 'need 35x12.50R17'])(
    'finds no searchable size in "%s"',
    (text) => {
      expect(findTireSize(text)).toBeNull();
    },
  );
});

describe('findTireSizes', () => {
  it('lists each size once, in order', () => {
    expect(findTireSizes('front 225/40R19 (2254019), rear 255/35R19')).toEqual([
      '225/40R19',
      '255/35R19',
    ]);
  });
});

describe('splitTireSize', () => {
  it.each([
    ['LT245/75R16', { prefix: 'LT', width: 245, aspect: 75, rim: 16, suffix: '' }],
    ['215/75R17.5C', { prefix: '', width: 215, aspect: 75, rim: 17.5, suffix: 'C' }],
  ])('splits %s', (size, expected) => {
    expect(splitTireSize(size)).toEqual(expected);
  });

  it('throws on a size that is not canonical', () => {
    expect(() => splitTireSize('2055516')).toThrow(RangeError);
  });
});

describe('tireSizeSchema', () => {
  it('outputs the canonical size', () => {
    expect(tireSizeSchema.parse('p205 55 16')).toBe('205/55R16');
  });

  it.each([
    ['winter', 'validation.tireSizeInvalid'],
    ['31x10.50R15', 'validation.tireSizeUnsupported'],
    ['385/65R22', 'validation.tireSizeOutOfRange'],
  ])('rejects "%s" with %s', (input, message) => {
    expect(tireSizeSchema.safeParse(input).error?.issues).toMatchObject([{ message }]);
  });
});
