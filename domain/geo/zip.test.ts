import { describe, expect, it } from 'vitest';

import { parseZip, zipSchema } from './zip';

describe('parseZip', () => {
  it.each([
    '02108',
    ' 02108 ',
    '02108-1234',
    '02108 1234',
    '02108 – 1234',
    '021081234',
    '٠٢١٠٨',
    '０２１０８',
  ])('reads "%s"', (text) => {
    expect(parseZip(text)).toEqual({ zip: '02108' });
  });

  it.each(['2108', '2108-1234'])('flags "%s" instead of adding a zero', (text) => {
    expect(parseZip(text)).toEqual({ problem: 'four-digits' });
  });

  it.each(['', '021', '021081', '02108-12', 'K1A 0B1'])('reports "%s" as invalid', (text) => {
    expect(parseZip(text)).toEqual({ problem: 'invalid' });
  });
});

describe('zipSchema', () => {
  it('outputs five digits', () => {
    expect(zipSchema.parse('85004-1234')).toBe('85004');
  });

  it('rejects with a translation key', () => {
    expect(zipSchema.safeParse('8500').error?.issues).toMatchObject([
      { message: 'validation.zipInvalid' },
    ]);
  });
});
