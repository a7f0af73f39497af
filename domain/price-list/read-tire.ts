import { MAX_NAME_LENGTH } from '@/domain/common/limits';
import {
  findTireSize,
  locateTireSize,
  parseTireSize,
  splitTireSize,
} from '@/domain/tires/tire-size';

import type { ColumnField } from './column-headers';
import type { PriceListRow, SkippedRow } from './price-list-row';
import {
  extractServiceDescription,
  findSeason,
  hasRunFlatMark,
  parseLoadIndex,
  parseSpeedRating,
  UNKNOWN_SEASON_CELL,
} from './tire-attributes';
import { extractModel, removeBrandPrefix, type BrandFinder } from './tire-names';

/** A row's cell for each field, empty where no column supplies the field. */
export type RowCells = Record<ColumnField, string>;
export type RowProblem = Omit<SkippedRow, 'rowNumber'>;

type TireNames = Pick<PriceListRow, 'brand' | 'model'>;
type TireAttributes = Pick<PriceListRow, 'season' | 'loadIndex' | 'speedRating' | 'runFlat'>;
type Tire = { tireSize: string } & TireNames & TireAttributes;

const TRUE_CELL = /^(?:y|yes|t|true|1|x|✓|s[ií]|да)$/i;
const PREFIXED_CLASS_WORD = /\btrailer\b|\((?:lt|st)\)/i;
const ZERO_FRACTION = /[.,]0+$/;

/** A model cell that holds the row's only size is a description under another header. */
function reclassifyModelCell(cells: RowCells): RowCells {
  const isDescription = !cells.size && !cells.width && findTireSize(cells.model) !== null;
  return isDescription ? { ...cells, model: '', description: cells.model } : cells;
}

function getSizeText(cells: RowCells): string {
  const dimensions = [cells.width, cells.aspect, cells.rim].map((cell) =>
    cell.replace(ZERO_FRACTION, ''),
  );
  const size = cells.size || (dimensions.every(Boolean) ? dimensions.join('/') : '');
  if (!size) return cells.description;
  const hasSeparatePrefix = /^(?:lt|st|t)$/i.test(cells.sizePrefix) && /^\d/.test(size);
  return hasSeparatePrefix ? cells.sizePrefix + size : size;
}

function readSize(cells: RowCells): { tireSize: string } | RowProblem {
  const text = getSizeText(cells);
  const result = parseTireSize(text);
  if ('problem' in result) {
    const isMissing = text === cells.description && locateTireSize(text) === null;
    return { reason: isMissing ? 'size-not-found' : `size-${result.problem}`, text };
  }

  // Numeric size columns cannot hold the LT, ST, T or C that the description has.
  const described = parseTireSize(cells.description);
  const tireSize =
    'size' in described && described.size.includes(result.size) ? described.size : result.size;
  const { prefix, suffix, rim } = splitTireSize(tireSize);
  const isPassengerSize = !prefix && !suffix && Number.isInteger(rim);
  return isPassengerSize && PREFIXED_CLASS_WORD.test(cells.description)
    ? { reason: 'size-prefix-missing', text: cells.description }
    : { tireSize };
}

function readNames(
  cells: RowCells,
  sectionTitle: string,
  findBrand: BrandFinder,
): TireNames | RowProblem {
  const text = cells.model || cells.description;
  const brand = cells.brand || findBrand(`${cells.description} ${cells.model} ${sectionTitle}`);
  if (!brand) return { reason: 'brand-not-recognized', text };

  const model =
    cells.brand && cells.model ? removeBrandPrefix(cells.model, brand) : extractModel(text, brand);
  const isTooLong = Math.max(brand.length, model.length) > MAX_NAME_LENGTH;
  return isTooLong ? { reason: 'name-too-long', text: `${brand} ${model}` } : { brand, model };
}

/** A column of its own decides an attribute. Without one, the size and the names are searched. */
function readAttributes(cells: RowCells, sectionTitle: string): TireAttributes {
  const names = `${cells.model} ${cells.description}`;
  const ratings = [cells.size, cells.description]
    .map((text) => extractServiceDescription(locateTireSize(text)?.textAfter ?? ''))
    .find(({ speedRating }) => speedRating !== null);
  return {
    season:
      cells.season.toLowerCase() === UNKNOWN_SEASON_CELL
        ? null
        : (findSeason(cells.season) ?? findSeason(names) ?? findSeason(sectionTitle)),
    loadIndex: parseLoadIndex(cells.loadIndex) ?? ratings?.loadIndex ?? null,
    speedRating:
      parseSpeedRating(cells.speedRating) ??
      parseSpeedRating(cells.loadIndex) ??
      ratings?.speedRating ??
      null,
    runFlat: cells.runFlat
      ? TRUE_CELL.test(cells.runFlat) || hasRunFlatMark(cells.runFlat)
      : hasRunFlatMark(`${cells.size} ${names}`),
  };
}

/** Reads which tire a row is about. The title of its section may give the brand or the season. */
export function readTire(
  rowCells: RowCells,
  sectionTitle: string,
  findBrand: BrandFinder,
): Tire | RowProblem {
  const cells = reclassifyModelCell(rowCells);
  const size = readSize(cells);
  if ('reason' in size) return size;

  const names = readNames(cells, sectionTitle, findBrand);
  return 'reason' in names ? names : { ...size, ...names, ...readAttributes(cells, sectionTitle) };
}
