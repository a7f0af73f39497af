// `npm run bench -- --only readers` times the same inputs at the size limits.
import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { triageText } from '@/domain/assistant/triage-text';
import { CONTACT_MASK, maskContacts } from '@/domain/chat/mask-contacts';
import {
  MAX_COVERAGE_ZIPS,
  MAX_MESSAGE_LENGTH,
  MAX_TRANSCRIPT_LENGTH,
} from '@/domain/common/limits';
import { parseZipList } from '@/domain/geo/zip-list';
import { priceListRowSchema } from '@/domain/price-list/price-list-row';
import { MAX_PRICE_LIST_ROWS } from '@/domain/price-list/sheet';
import { parseTireSize } from '@/domain/tires/tire-size';
import { parseVoiceCommand } from '@/domain/voice/parse-voice-command';
import { APP_LOCALES_DIRECTORY, readLocale } from '../support/locale-files';
import {
  corruptWorkbook,
  LARGE_PRICE_FILES,
  readPriceFile,
  textPriceFile,
} from '../support/readers/price-files';
import {
  CONTACT_FRAGMENTS,
  generateInAnyLanguage,
  generateText,
  listTriageFragments,
  listVoiceFragments,
  MAX_ZIP_LIST_LENGTH,
  SIZE_FRAGMENTS,
  ZIP_FRAGMENTS,
} from '../support/readers/texts';
import { buildRowsXml, buildWorkbook } from '../support/readers/workbook';

test('any text is either no tire size, or one that reads back unchanged', () => {
  fc.assert(
    fc.property(generateText(SIZE_FRAGMENTS, MAX_TRANSCRIPT_LENGTH), (text) => {
      const result = parseTireSize(text);
      if ('size' in result) expect(parseTireSize(result.size)).toEqual(result);
      else expect(result.problem).toBeOneOf(['invalid', 'unsupported', 'out-of-range']);
    }),
  );
});

test('any text gives a list of distinct five-digit ZIPs', () => {
  fc.assert(
    fc.property(generateText(ZIP_FRAGMENTS, MAX_ZIP_LIST_LENGTH), (text) => {
      const { zips } = parseZipList(text);
      expect([...new Set(zips)].filter((zip) => /^\d{5}$/.test(zip))).toEqual(zips);
    }),
  );
});

test('2,000 ZIPs read back in order with any separator', () => {
  const zipList = fc.uniqueArray(
    fc.noBias(fc.nat(99_999)).map((number) => String(number).padStart(5, '0')),
    { minLength: MAX_COVERAGE_ZIPS, maxLength: MAX_COVERAGE_ZIPS },
  );
  const anySeparator = fc.constantFrom(',', ' ', '\r\n', ';', '-1234, ', '\tAustin, TX ');
  fc.assert(
    fc.property(zipList, anySeparator, (zips, separator) => {
      expect(parseZipList(zips.join(separator))).toEqual({ zips, rejected: [] });
    }),
    { numRuns: 20 },
  );
});

test('no text keeps the phone number after it from being masked', () => {
  fc.assert(
    fc.property(generateText(CONTACT_FRAGMENTS, MAX_TRANSCRIPT_LENGTH), (text) => {
      expect(maskContacts(`${text} and try 415-555-0132`).endsWith(`try ${CONTACT_MASK}`)).toBe(
        true,
      );
    }),
  );
});

test('any text is a voice command that names only tasks that exist', () => {
  const command = generateInAnyLanguage((language) =>
    generateText([...listVoiceFragments(language), 'tires'], MAX_MESSAGE_LENGTH),
  );
  const taskLabels = ['Mount the tires', 'Set pressures'];
  fc.assert(
    fc.property(command, ({ text, language }) => {
      const { type, taskIndexes = [] } = parseVoiceCommand(text, language, taskLabels);
      expect(type).toBeTypeOf('string');
      expect([...taskLabels.keys()]).toEqual(expect.arrayContaining(taskIndexes));
    }),
  );
});

test('any text is triaged into three distinct categories', () => {
  const description = generateInAnyLanguage((language) =>
    generateText(listTriageFragments(language), MAX_TRANSCRIPT_LENGTH),
  );
  fc.assert(
    fc.property(description, ({ text, language }) => {
      expect(new Set(triageText(text, language).categories).size).toBe(3);
    }),
  );
});

describe('a file is refused with a message, raises a question, or gives valid price rows', () => {
  const messages = readLocale(APP_LOCALES_DIRECTORY, 'en');

  /** Returns the number of rows that were accepted in all runs. */
  async function checkPriceFiles(file, runOptions) {
    let rowCount = 0;
    await fc.assert(
      fc.asyncProperty(file, async (bytes) => {
        const { problem, accepted = [] } = await readPriceFile(bytes);
        if (problem) expect(messages[`prices.errors.${problem}`]).toBeTypeOf('string');
        const rows = accepted.map(({ row }) => row);
        rowCount += rows.length;
        expect(rows.map((row) => priceListRowSchema.parse(row))).toEqual(rows);
      }),
      runOptions,
    );
    return rowCount;
  }

  test('any text', async () => {
    expect(await checkPriceFiles(textPriceFile)).toBeGreaterThan(0);
  });

  test('a corrupt workbook', async () => {
    expect(await checkPriceFiles(corruptWorkbook)).toBeGreaterThan(0);
  });

  test.each(Object.entries(LARGE_PRICE_FILES))('a %s', async (_description, file) => {
    await checkPriceFiles(file, { numRuns: 1, unbiased: true, endOnFailure: true });
  });
});

test.each([
  ['CSV', (rows) => strToU8(rows.join('\n'))],
  ['workbook', (rows) => buildWorkbook({ Prices: buildRowsXml(rows) })],
])('every price in a %s of 20,000 tires reads back to the cent', async (_format, buildFile) => {
  const prices = fc.sample(fc.integer({ min: 1, max: 999_999 }), MAX_PRICE_LIST_ROWS);
  const rows = prices.map((cents, index) => ['225/45R17', 'Kumho', `S${index}`, cents / 100, 4]);
  const { accepted } = await readPriceFile(
    buildFile([['Size', 'Brand', 'Model', 'Price', 'Stock'], ...rows]),
  );
  expect(accepted.map(({ row }) => row.unitPrice)).toEqual(prices);
});
