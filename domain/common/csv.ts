import Papa from 'papaparse';

/** Without it, Excel opens a UTF-8 file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would run as a formula, or rewrite as a number or a date. */
const REINTERPRETED_TEXT = /^[\s'=+@＝＋－＠-]|^[\d\s.,:/%$e+-]+$/i;

/** Every cell that a user wrote goes through this, so that a spreadsheet keeps it as text. */
export function escapeCsvText(text: string): string {
  return REINTERPRETED_TEXT.test(text) ? `'${text}` : text;
}

export function formatCsv(rows: (string | number)[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows);
}
