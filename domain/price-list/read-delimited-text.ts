import Papa from 'papaparse';

import { scoreHeaderRow } from './header-row';
import {
  createSheetRow,
  HEADER_SEARCH_ROW_COUNT,
  MAX_SHEET_ROWS,
  type FileRejection,
  type RawSheet,
  type SheetRow,
} from './sheet';

/** The comma is last so that it loses a tie: it also occurs inside names and amounts. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 20_000;
/** Empty lines do not count toward the row limit, but parsing millions of them takes seconds. */
const MAX_LINE_COUNT = 10 * MAX_SHEET_ROWS;

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Papa Parse's own guess compares row lengths, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const splitRows = data.slice(0, HEADER_SEARCH_ROW_COUNT).filter((cells) => cells.length > 1);
    const headerScore = Math.max(1, ...splitRows.map(scoreHeaderRow));
    return { delimiter, headerScore, splitRowCount: splitRows.length };
  });
  candidates.sort((a, b) => b.headerScore - a.headerScore || b.splitRowCount - a.splitRowCount);
  return candidates[0]?.delimiter;
}

/** Reads CSV or TSV bytes as one sheet. */
export function readDelimitedText(bytes: Uint8Array): { sheets: RawSheet[] } | FileRejection {
  const fileText = decodeUtf8(bytes);
  // ASCII text saved as UTF-16 is valid UTF-8, with a NUL beside every character.
  if (fileText === null || fileText.includes('\0')) return { problem: 'not-utf8' };
  const lines = fileText.trimEnd().split(/\r+\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) return { problem: 'too-many-rows' };
  const text = lines.join('\n');

  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let rejection: FileRejection | undefined;
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
    step: ({ data, errors }, parser): void => {
      rowNumber += 1;
      const row = createSheetRow(rowNumber, data);
      if (row) rows.push(row);
      // An unbalanced quote merges the rows after it into one cell.
      if (errors.length > 0) rejection = { problem: 'quotes-unbalanced', rowNumber };
      if (rows.length > MAX_SHEET_ROWS) rejection = { problem: 'too-many-rows' };
      if (rejection) parser.abort();
    },
  });
  return rejection ?? { sheets: [{ name: '', rows }] };
}
