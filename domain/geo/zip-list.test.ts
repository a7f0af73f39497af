import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseZipList } from './zip-list';

describe('parseZipList', () => {
  it('reads any ZIPs with any common separator, once each', () => {
    const anySeparator = fc.constantFrom(
      ',',
      ', ',
      ';',
      ' ',
      '\t',
      '\r\n',
      '|',
      '/',
      '","',
      '，',
      '、',
      ' and ',
    );
    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^\d{5}$/)), anySeparator, (zips, separator) => {
        expect(parseZipList([...zips, ...zips].join(separator))).toEqual({
          zips: [...new Set(zips)],
          rejected: [],
        });
      }),
    );
  });

  it('ignores headings, bullets, towns and states', () => {
    expect(parseZipList('ZIP codes:\n- Tempe, AZ 85281-1234\n- Mesa (AZ85201).')).toEqual({
      zips: ['85281', '85201'],
      rejected: [],
    });
  });

  it.each([
    ['2108', 'four-digits'],
    ['850041', 'invalid'],
    ['85OO4', 'invalid'],
    ['85001-85009', 'range'],
    ['85001 to 85009', 'range'],
  ])('rejects "%s" as %s and keeps its neighbours', (text, problem) => {
    expect(parseZipList(`85281, ${text}, 85201`)).toEqual({
      zips: ['85281', '85201'],
      rejected: [{ text, problem }],
    });
  });

  it('flags four digits after a space instead of taking them for a ZIP+4', () => {
    expect(parseZipList('10001 2108').rejected).toEqual([{ text: '2108', problem: 'four-digits' }]);
  });
});
