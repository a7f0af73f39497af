import { findTireSize } from '@/domain/tires/tire-size';

import { isNumberCell } from './cell-numbers';
import { classifyHeader, type ColumnField, type HeaderKind } from './column-headers';
import type { Sheet } from './sheet';
import { findSeason, parseLoadIndex, parseSpeedRating } from './tire-attributes';

export interface Column {
  index: number;
  header: string;
  kind: HeaderKind | null;
  /** The column's first non-empty cells. */
  sample: string[];
}

/** The column index of each field. Null and absent both mean that no column supplies it. */
export type ColumnMap = Partial<Record<ColumnField, number | null>>;

const SAMPLE_CELL_COUNT = 300;
/** Bounds the pattern matching on a sheet of hundreds of columns. */
const MAX_SAMPLED_CELLS = 30_000;
const PROSE_OR_URL = /[a-z]{2}\. [A-Z]|\w: |:\/\//;

export function describeColumns({ headers, rows }: Sheet): Column[] {
  const sampleSize = Math.min(SAMPLE_CELL_COUNT, Math.ceil(MAX_SAMPLED_CELLS / headers.length));
  return headers.map((header, index) => {
    const sample: string[] = [];
    for (const { cells } of rows) {
      if (cells[index]) sample.push(cells[index]);
      if (sample.length === sampleSize) break;
    }
    return { index, header, kind: classifyHeader(header), sample };
  });
}

/** Returns the index of the column with the highest positive score, the leftmost in a tie. */
function findBestColumn(
  columns: Column[],
  scoreCell: (cell: string) => number | boolean,
): number | null {
  const scores = columns.map(({ sample }) =>
    sample.reduce((sum, cell) => sum + Number(scoreCell(cell)), 0),
  );
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? (columns[scores.indexOf(bestScore)]?.index ?? null) : null;
}

/** A digits-only search size (2457516) has lost its LT, so a written-out size counts for more. */
function scoreSizeCell(cell: string): number {
  if (findTireSize(cell) === null) return 0;
  return isNumberCell(cell) ? 1 : 2;
}

/** A column of names wins over a column of numeric codes under a similar header. */
function scoreNameCell(cell: string): number {
  return isNumberCell(cell) ? 1 : 2;
}

/** The fullest product name wins, over both a short item code and a web shop's sales text. */
function scoreDescriptionCell(cell: string): number {
  if (isNumberCell(cell)) return 0;
  return PROSE_OR_URL.test(cell) ? 1 : cell.split(' ').length;
}

/** Beside a brand column, "Make" and the "Model" after it name the car that the tire fits. */
function removeVehicleColumns(columns: Column[]): Column[] {
  const brands = columns.filter(({ kind }) => kind === 'brand');
  const make = brands.find(({ header }) => /^make$/i.test(header));
  if (!make || !brands.some(({ header }) => /brand/i.test(header))) return columns;
  return columns.filter(
    ({ index, kind }) => index !== make.index && !(kind === 'model' && index === make.index + 1),
  );
}

/**
 * Finds the columns that describe the tire. Their content can tell similar headers apart, which
 * is not so for price, fitting fee and stock.
 */
export function detectTireColumns(columns: Column[]): ColumnMap {
  const tireColumns = removeVehicleColumns(columns);
  const filterByKind = (...kinds: (HeaderKind | null)[]): Column[] =>
    tireColumns.filter(({ kind }) => kinds.includes(kind));

  // A column with an unknown header counts as a description when it holds written-out sizes.
  const descriptionWithSize = findBestColumn(
    [...filterByKind('description'), ...filterByKind(null)],
    (cell) => !isNumberCell(cell) && findTireSize(cell) !== null,
  );
  const size = findBestColumn(filterByKind('size'), scoreSizeCell);
  const description = findBestColumn(filterByKind('description'), scoreDescriptionCell);
  const width = findBestColumn(filterByKind('width'), (cell) => /^\D*\d{3}(?!\d)/.test(cell));
  const aspect = findBestColumn(filterByKind('aspect'), (cell) => /^\d[05](?!\d)/.test(cell));
  const rim = findBestColumn(filterByKind('rim'), (cell) => /^\D*(?:1\d|2[0-4])(?!\d)/.test(cell));
  const hasSizeColumns = size !== null || ![width, aspect, rim].includes(null);

  return {
    size,
    width,
    aspect,
    rim,
    sizePrefix: findBestColumn(filterByKind('sizePrefix', 'season'), (cell) =>
      /^(?:lt|st)$/i.test(cell),
    ),
    description: hasSizeColumns ? description : (descriptionWithSize ?? description),
    brand: findBestColumn(filterByKind('brand'), scoreNameCell),
    model: findBestColumn(filterByKind('model'), scoreNameCell),
    season: findBestColumn(filterByKind('season'), (cell) => findSeason(cell) !== null),
    loadIndex: findBestColumn(filterByKind('loadIndex'), (cell) => parseLoadIndex(cell) !== null),
    speedRating: findBestColumn(
      filterByKind('speedRating'),
      (cell) => parseSpeedRating(cell) !== null,
    ),
    runFlat: filterByKind('runFlat')[0]?.index ?? null,
  };
}
