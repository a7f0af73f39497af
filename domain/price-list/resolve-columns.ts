import { findTireSize } from '@/domain/tires/tire-size';

import { isNumberCell } from './cell-numbers';
import type { ColumnField, HeaderKind } from './column-headers';
import { describeColumns, detectTireColumns, type Column, type ColumnMap } from './detect-columns';
import type { ColumnOption, ImportChoices, OpenChoice } from './import-choices';
import type { Sheet } from './sheet';
import { createBrandFinder } from './tire-names';

type ColumnChoice = Extract<OpenChoice, { kind: 'column' }>;

export interface ResolvedColumns {
  columnMap: ColumnMap;
  /** Every column that a person could choose. */
  options: ColumnOption[];
  openChoices: OpenChoice[];
}

const EXAMPLE_COUNT = 3;
const PRICE_KINDS: HeaderKind[] = ['price', 'cost', 'otherPrice'];

function toOptions(columns: Column[]): ColumnOption[] {
  return columns
    .filter(({ header, sample }) => header !== '' || sample.length > 0)
    .map(({ index, header, kind, sample }) => ({
      index,
      header,
      examples: sample.slice(0, EXAMPLE_COUNT),
      isCost: kind === 'cost',
    }));
}

function createColumnChoice(
  field: ColumnField,
  cause: ColumnChoice['cause'],
  columns: Column[],
): ColumnChoice {
  return { kind: 'column', field, cause, options: toOptions(columns) };
}

/** Lists the columns of the given kinds, leaving out those with no number if any has one. */
function listCandidates(columns: Column[], kinds: HeaderKind[]): Column[] {
  const named = columns.filter(({ kind }) => kind !== null && kinds.includes(kind));
  const numeric = named.filter(({ sample }) => sample.some(isNumberCell));
  return numeric.length > 0 ? numeric : named;
}

/** A numeric field is mapped without asking only when exactly one column can supply it. */
function detectNumberColumns(columns: Column[]): ColumnMap {
  const findOnlyCandidate = (field: ColumnField, kinds: HeaderKind[]): number | null => {
    const [first, second] = listCandidates(columns, kinds).filter(({ kind }) => kind !== 'cost');
    return first?.kind === field && !second ? first.index : null;
  };
  return {
    price: findOnlyCandidate('price', PRICE_KINDS),
    fittingFee: findOnlyCandidate('fittingFee', ['fittingFee']),
    stock: findOnlyCandidate('stock', ['stock']),
  };
}

function getColumn(
  columns: Column[],
  columnMap: ColumnMap,
  field: ColumnField,
): Column | undefined {
  return columns.find(({ index }) => index === columnMap[field]);
}

function listTireChoices(
  columns: Column[],
  columnMap: ColumnMap,
  choices: ImportChoices,
): OpenChoice[] {
  const isMapped = (field: ColumnField): boolean =>
    getColumn(columns, columnMap, field) !== undefined;
  const getSample = (field: ColumnField): string[] =>
    getColumn(columns, columnMap, field)?.sample ?? [];
  const names = [...getSample('description'), ...getSample('model')];

  const isFound = {
    size:
      isMapped('size') ||
      (isMapped('width') && isMapped('aspect') && isMapped('rim')) ||
      names.some((name) => findTireSize(name) !== null),
    brand:
      isMapped('brand') ||
      choices.columns?.brand === null ||
      Boolean(choices.defaultBrand) ||
      // Section titles, which may name the brand, often appear in the size column.
      [...names, ...getSample('size')].some(createBrandFinder(choices.extraBrands)),
  };
  return (['size', 'brand'] as const)
    .filter((field) => !isFound[field])
    .map((field) => createColumnChoice(field, 'not-found', columns));
}

function listPriceChoices(
  columns: Column[],
  columnMap: ColumnMap,
  choices: ImportChoices,
): OpenChoice[] {
  const priceColumn = getColumn(columns, columnMap, 'price');
  if (priceColumn) {
    const needsMarkup = priceColumn.kind === 'cost' && choices.markupPercent === undefined;
    return needsMarkup ? [{ kind: 'markup', header: priceColumn.header }] : [];
  }

  const candidates = listCandidates(columns, PRICE_KINDS);
  if (candidates.length === 0) return [createColumnChoice('price', 'not-found', columns)];
  if (candidates.every(({ kind }) => kind === 'cost'))
    return [createColumnChoice('price', 'only-cost', candidates)];
  return [createColumnChoice('price', candidates.length > 1 ? 'several' : 'unclear', candidates)];
}

function listFittingFeeChoices(columns: Column[], choices: ImportChoices): OpenChoice[] {
  const candidates = listCandidates(columns, ['fittingFee']);
  const isOpen = candidates.length > 1 && choices.columns?.fittingFee === undefined;
  return isOpen ? [createColumnChoice('fittingFee', 'several', candidates)] : [];
}

function listStockChoices(
  columns: Column[],
  columnMap: ColumnMap,
  choices: ImportChoices,
): OpenChoice[] {
  if (getColumn(columns, columnMap, 'stock')) return [];
  const candidates = listCandidates(columns, ['stock']);
  if (candidates.length > 1 && choices.columns?.stock !== null) {
    return [createColumnChoice('stock', 'several', candidates)];
  }
  return choices.defaultStock === undefined
    ? [{ kind: 'default-stock', options: toOptions(columns) }]
    : [];
}

/** Reports repeat a column under two names, which leaves nothing to choose between. */
function removeRepeatedColumns(columns: Column[], { rows }: Sheet): Column[] {
  const columnsByContent = new Map<string, Column>();
  for (const column of columns.filter(({ kind }) => kind !== null)) {
    // A cell holds no line break.
    const content = `${column.kind}\n${rows.map(({ cells }) => cells[column.index]).join('\n')}`;
    if (!columnsByContent.has(content)) columnsByContent.set(content, column);
  }
  return [...columnsByContent.values()];
}

/** Maps fields to columns, a person's choices over detection, and lists what is still undecided. */
export function resolveColumns(sheet: Sheet, choices: ImportChoices): ResolvedColumns {
  const columns = describeColumns(sheet);
  const columnMap = {
    ...detectTireColumns(columns),
    ...detectNumberColumns(removeRepeatedColumns(columns, sheet)),
    ...choices.columns,
  };
  const openChoices = [
    ...listTireChoices(columns, columnMap, choices),
    ...listPriceChoices(columns, columnMap, choices),
    ...listFittingFeeChoices(columns, choices),
    ...listStockChoices(columns, columnMap, choices),
  ];
  return { columnMap, options: toOptions(columns), openChoices };
}
