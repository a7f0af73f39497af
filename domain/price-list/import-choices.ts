import { z } from 'zod';

import { centsSchema, nameSchema } from '@/domain/common/schemas';

import { COLUMN_FIELDS, normalizeHeader, type ColumnField } from './column-headers';
import { hashText } from './hash-text';
import { MAX_TIRE_STOCK } from './price-list-row';
import type { Sheet } from './sheet';

const MAX_MARKUP_PERCENT = 1000;
const MAX_EXTRA_BRANDS = 200;

/** A person's decisions about a file. Plain JSON, to be remembered under `getLayoutKey`. */
export const importChoicesSchema = z
  .object({
    sheetIndex: z.number().int().min(0),
    /** A column index for a field, or null to read that field from no column. */
    columns: z.partialRecord(z.enum(COLUMN_FIELDS), z.number().int().min(0).nullable()),
    markupPercent: z.number().min(0).max(MAX_MARKUP_PERCENT),
    /** Cents, for rows that state no fitting fee. */
    defaultFittingFee: centsSchema,
    /** For rows that state no count. */
    defaultStock: z.number().int().min(0).max(MAX_TIRE_STOCK),
    /** For rows that name no brand, as in a manufacturer's own list. */
    defaultBrand: nameSchema,
    /** Settles numbers that would be skipped as ambiguous. */
    decimalSeparator: z.enum(['.', ',']),
    /** Brands to find in descriptions besides the well-known ones. */
    extraBrands: z.array(nameSchema).max(MAX_EXTRA_BRANDS),
  })
  .partial();

export type ImportChoices = z.output<typeof importChoicesSchema>;

interface SheetOption {
  index: number;
  name: string;
  rowCount: number;
}

export interface ColumnOption {
  index: number;
  header: string;
  examples: string[];
  isCost: boolean;
}

/** A question that must be answered in `ImportChoices` before any row is read. */
export type OpenChoice =
  | { kind: 'sheet'; options: SheetOption[] }
  | {
      kind: 'column';
      field: ColumnField;
      cause: 'several' | 'not-found' | 'only-cost' | 'unclear';
      options: ColumnOption[];
    }
  /** No stock column was found. Answered by `defaultStock`, or by `columns.stock`. */
  | { kind: 'default-stock'; options: ColumnOption[] }
  /** The chosen price column is a cost. Answered by `markupPercent`, which may be 0. */
  | { kind: 'markup'; header: string };

/** Equal for files with the same headers. Sheet names are left out, as they often hold a date. */
export function getLayoutKey(sheets: Sheet[]): string {
  const layouts = sheets.map(({ headers }) => headers.map(normalizeHeader).join('\t').trimEnd());
  return hashText(JSON.stringify(layouts).replace(/ /g, ''));
}
