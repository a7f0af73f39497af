// Each reader gets text made of the fragments that it looks for, and such text repeated up to its
// size limit, where a pattern that backtracks would not finish.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONTACT_MASK, maskContacts } from '@/domain/chat/mask-contacts';
import { LANGUAGES } from '@/domain/common/languages';
import {
  MAX_COVERAGE_ZIPS,
  MAX_MESSAGE_LENGTH,
  MAX_TRANSCRIPT_LENGTH,
} from '@/domain/common/limits';
import { parseZipList } from '@/domain/geo/zip-list';
import { priceListRowSchema } from '@/domain/price-list/price-list-row';
import { readPriceList } from '@/domain/price-list/read-price-list';
import { readSheets } from '@/domain/price-list/read-sheets';
import { parseTireSize } from '@/domain/tires/tire-size';
import { parseVoiceCommand } from '@/domain/voice/parse-voice-command';

const PUNCTUATION = [...' \n\t,.;:-/+"()@', '\u0301', '\u202e', '\ud83d', '\0'];

function generateText(fragments, maxLength) {
  const fragment = fc.oneof(
    { arbitrary: fc.constantFrom(...fragments), weight: 5 },
    { arbitrary: fc.constantFrom(...PUNCTUATION), weight: 3 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 2 }), weight: 1 },
  );
  const shortText = fc.string({ unit: fragment, maxLength: 30, size: 'max' });
  const repeatedText = fc
    .string({ unit: fragment, maxLength: 4 })
    .map((text) => ''.padEnd(maxLength, text));
  return fc.oneof({ arbitrary: shortText, weight: 9 }, { arbitrary: repeatedText, weight: 1 });
}

test('any text is either no tire size, or one that reads back unchanged', () => {
  const fragments = ['225', '45', 'R', '17', 'LT', 'C', 'x', '225/45R17', '2254517', '٢٢٥'];
  fc.assert(
    fc.property(generateText(fragments, MAX_TRANSCRIPT_LENGTH), (text) => {
      const result = parseTireSize(text);
      if ('size' in result) expect(parseTireSize(result.size)).toEqual(result);
      else expect(result.problem).toBeOneOf(['invalid', 'unsupported', 'out-of-range']);
    }),
  );
});

test('any text gives a list of distinct five-digit ZIPs', () => {
  const fragments = ['78704', '0213', '1', 'TX', ' to ', '78704-1234', '٧٨٧٠٤'];
  fc.assert(
    fc.property(generateText(fragments, MAX_COVERAGE_ZIPS * '78704-1234, '.length), (text) => {
      const { zips } = parseZipList(text);
      expect([...new Set(zips)].filter((zip) => /^\d{5}$/.test(zip))).toEqual(zips);
    }),
  );
});

test('no text keeps the phone number after it from being masked', () => {
  const fragments = [
    '2',
    '415',
    '0132',
    'five',
    '五',
    ' at ',
    ' dot ',
    'com',
    'sam',
    'call',
    '$',
    'o',
  ];
  fc.assert(
    fc.property(generateText(fragments, MAX_TRANSCRIPT_LENGTH), (text) => {
      expect(maskContacts(`${text} and try 415-555-0132`).endsWith(`try ${CONTACT_MASK}`)).toBe(
        true,
      );
    }),
  );
});

test('any text is a voice command that names only tasks that exist', () => {
  const fragments = [
    'log work done',
    'call',
    'message',
    'customer',
    'not',
    'tires',
    ' ',
    '记录',
    '메시지',
  ];
  const taskLabels = ['Mount the tires', 'Set pressures'];
  fc.assert(
    fc.property(
      generateText(fragments, MAX_MESSAGE_LENGTH),
      fc.constantFrom(...LANGUAGES),
      (text, language) => {
        const { type, taskIndexes = [] } = parseVoiceCommand(text, language, taskLabels);
        expect(type).toBeTypeOf('string');
        expect([...taskLabels.keys()]).toEqual(expect.arrayContaining(taskIndexes));
      },
    ),
  );
});

test('any file is refused with a cause, raises a question, or gives valid price rows', async () => {
  const fragments = [
    '225/45R17',
    'Michelin',
    'Price',
    '1,234',
    '\n225/45R17,Kumho,Solus,89.50,4\n',
    ',',
  ];
  const fileStart = fc.constantFrom('', 'Size,Brand,Model,Price,Stock\n', 'PK\x03\x04', '\ufeff');
  let rowCount = 0;
  await fc.assert(
    fc.asyncProperty(fileStart, generateText(fragments, 100_000), async (start, text) => {
      const file = await readSheets(new TextEncoder().encode(start + text));
      if ('problem' in file) return void expect(file.problem).toBeTypeOf('string');
      const { accepted = [] } = await readPriceList(file.sheets);
      const rows = accepted.map(({ row }) => row);
      rowCount += rows.length;
      expect(rows.map((row) => priceListRowSchema.parse(row))).toEqual(rows);
    }),
  );
  expect(rowCount).toBeGreaterThan(0);
});
