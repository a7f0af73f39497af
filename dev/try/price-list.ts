import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { amountSchema } from '@/domain/common/amount';
import {
  COLUMN_FIELDS,
  normalizeHeader,
  type ColumnField,
} from '@/domain/price-list/column-headers';
import {
  importChoicesSchema,
  type ImportChoices,
  type OpenChoice,
} from '@/domain/price-list/import-choices';
import { readPriceList } from '@/domain/price-list/read-price-list';
import type { PriceListRows } from '@/domain/price-list/read-rows';
import { readSheets } from '@/domain/price-list/read-sheets';
import {
  MAX_PRICE_LIST_BYTES,
  MAX_PRICE_LIST_ROWS,
  type FileProblem,
  type Sheet,
} from '@/domain/price-list/sheet';

/** Command-line option values, keyed by the names in `PRICE_LIST_OPTION_NAMES`. */
export type PriceListOptions = Record<string, string | undefined>;

export const PRICE_LIST_OPTION_NAMES = [
  'sheet',
  'markup',
  'default-stock',
  'default-brand',
  'default-fitting-fee',
  'decimal-separator',
  ...COLUMN_FIELDS.map(getColumnOptionName),
];

const FILE_PROBLEM_MESSAGES: Record<FileProblem, string> = {
  'file-too-large': `the file is larger than the limit of ${MAX_PRICE_LIST_BYTES / 1024 ** 2} MB`,
  'too-many-rows': `a sheet has more than the limit of ${MAX_PRICE_LIST_ROWS.toLocaleString('en-US')} rows`,
  'workbook-too-large': 'the workbook is too large once unpacked; save the price sheet as CSV',
  'workbook-unreadable': 'the file is damaged or is not an xlsx workbook',
  'format-unsupported':
    'xls, PDF and password-protected files are not read; save it as xlsx or CSV',
  'not-utf8': 'the text encoding is not UTF-8; save the file as "CSV UTF-8" or xlsx',
  'quotes-unbalanced': 'a quoted cell is not closed properly',
  'no-rows': 'the file has no data rows',
};

function getColumnOptionName(field: ColumnField): string {
  return `${normalizeHeader(field).replace(' ', '-')}-column`;
}

function formatNames(names: string[]): string {
  return names.map((name) => JSON.stringify(name)).join(', ');
}

/** Resolves an option that holds a name, or a position counted from 1, to an index in `names`. */
function resolveIndex(
  options: PriceListOptions,
  optionName: string,
  names: string[],
): number | undefined {
  const value = options[optionName];
  if (value === undefined) return undefined;
  const namedIndex = names.findIndex((name) => normalizeHeader(name) === normalizeHeader(value));
  const index = namedIndex === -1 ? Number(value) - 1 : namedIndex;
  if (names[index] === undefined) {
    throw new Error(`--${optionName} "${value}" is not one of ${formatNames(names)}`);
  }
  return index;
}

function parseChoices(options: PriceListOptions, sheets: Sheet[]): ImportChoices {
  const sheetIndex = resolveIndex(
    options,
    'sheet',
    sheets.map(({ name }) => name),
  );
  const headers = sheets[sheetIndex ?? 0]?.headers ?? [];
  const columns = COLUMN_FIELDS.map((field) => [
    field,
    resolveIndex(options, getColumnOptionName(field), headers),
  ]);
  const fittingFee = options['default-fitting-fee'];
  const result = importChoicesSchema.safeParse({
    sheetIndex,
    columns: Object.fromEntries(columns.filter(([, index]) => index !== undefined)),
    markupPercent: options.markup && Number(options.markup),
    defaultStock: options['default-stock'] && Number(options['default-stock']),
    defaultBrand: options['default-brand'],
    defaultFittingFee: amountSchema.safeParse(fittingFee).data ?? fittingFee,
    decimalSeparator: options['decimal-separator'],
  });
  if (!result.success) throw new Error(`Invalid option value:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function describeOpenChoice(choice: OpenChoice): string {
  switch (choice.kind) {
    case 'sheet':
      return `Several sheets: choose with --sheet from ${formatNames(choice.options.map(({ name }) => name))}`;
    case 'markup':
      return `"${choice.header}" is a cost, not a selling price: pass --markup PERCENT`;
    case 'default-stock':
      return 'No stock column: pass --default-stock COUNT or --stock-column';
    case 'column': {
      const causes = {
        several: `Several ${choice.field} columns`,
        'not-found': `The ${choice.field} column is missing, empty or under an unknown header`,
        'only-cost': 'Only a cost column, and no selling price',
        unclear: 'The price column may not be dollars for one tire without fitting',
      };
      const names = choice.options.map(({ header, index }) => header || String(index + 1));
      const alternative = choice.field === 'brand' ? 'pass --default-brand NAME or ' : '';
      return `${causes[choice.cause]}: ${alternative}choose with --${getColumnOptionName(choice.field)} from ${formatNames(names)}`;
    }
  }
}

function describeRows({ accepted, skipped }: PriceListRows, hasStock: boolean): object[] {
  return [...accepted, ...skipped]
    .sort((a, b) => a.rowNumber - b.rowNumber)
    .map((entry) => {
      if ('reason' in entry) return { problem: entry.reason };
      const { tireSize, brand, model, unitPrice, stock } = entry.row;
      return { tireSize, brand, model, unitPriceCents: unitPrice, stock: hasStock ? stock : null };
    });
}

/** Describes each data row in file order. Throws when the file is rejected or needs a choice. */
export async function describePriceList(
  filePath: string,
  options: PriceListOptions = {},
): Promise<object[]> {
  const file = await readSheets(await readFile(filePath));
  if ('problem' in file) {
    const location = file.rowNumber === undefined ? '' : ` in row ${file.rowNumber}`;
    throw new Error(`${file.problem}: ${FILE_PROBLEM_MESSAGES[file.problem]}${location}`);
  }

  const choices = parseChoices(options, file.sheets);
  const result = await readPriceList(file.sheets, choices);
  if ('accepted' in result) return describeRows(result, true);

  // A list that lacks only its stock can still show how every other cell is read.
  const resultWithoutStock = await readPriceList(file.sheets, { ...choices, defaultStock: 0 });
  if ('accepted' in resultWithoutStock) return describeRows(resultWithoutStock, false);
  throw new Error(result.openChoices.map(describeOpenChoice).join('\n'));
}
