/** What a column can supply to a row. */
export const COLUMN_FIELDS = [
  'size',
  'width',
  'aspect',
  'rim',
  'sizePrefix',
  'description',
  'brand',
  'model',
  'price',
  'fittingFee',
  'stock',
  'season',
  'loadIndex',
  'speedRating',
  'runFlat',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** `cost` is what the shop pays. `otherPrice` may not be dollars for one tire without fitting. */
export type HeaderKind = ColumnField | 'cost' | 'otherPrice';

/** The first rule with a phrase in the header decides, so "dealer price" is a cost. */
const HEADER_RULES: [kind: HeaderKind | null, phrases: string][] = [
  [
    null,
    'url|logo|image|photo|sku|upc|ean|id|#|discount(?! price)|savings?|rebate|margin|markup|%',
  ],
  [null, 'date|updated|weight|depth|overall|warranty|range'],
  [null, 'min|minimum|max|maximum|reorder|order(?:ed)?|sold|reserved'],
  [null, '(?:stock|item|part|product|brand|mfr|mfg|manufacturer) (?:code|number|num|no)'],
  [null, '(?:rim|tread) width|(?:stock|inventory|retail|total) value'],
  [null, '(?:supplier|vendor|store|website|warehouse) name|(?:vehicle|car) (?:make|brand|model)'],
  [null, 'is in stock|(?:manage|low) stock'],
  [
    'otherPrice',
    'installed|out the door|cents|set of|(?:set|pair|total|extended) price|per (?:set|pair)|комплект\\S*',
  ],
  [
    'otherPrice',
    'eur|gbp|cad|mxn|rub|руб|€|£|₽|price (?:with|incl|including) (?:install|fit|mount)\\S*',
  ],
  ['fittingFee', 'fitting|install(?:ation)?|mount(?:ing)?|labou?r|montaje|instalacion'],
  [
    'cost',
    'costs?|wholesale|whsl|dealer|net|trade|jobber|buy(?:ing)?|purchase|invoice|b2b|(?:your|supplier|vendor|distributor) price',
  ],
  ['cost', 'costo|coste|mayoreo|compra|опт\\S*|закуп\\S*'],
  ['price', 'prices?|retail|sell(?:ing)?|sale|list|msrp|srp|rrp|slp|map|precio|pvp|цена|розн\\S*'],
  ['stock', 'stock|qty|quantity|qoh|on ?hand|inventory|avail(?:able|ability)?|units|(?<=^ )count'],
  ['stock', 'existencias?|cantidad|inventario|остат\\S*|наличие|количество|кол во'],
  ['runFlat', 'run ?flat|rft|rof'],
  ['loadIndex', 'load|li|service desc(?:ription)?|carga|нагрузки'],
  ['speedRating', 'speed|si|sr|velocidad|скорости'],
  ['sizePrefix', 'prefix|(?:service|size) type'],
  ['season', 'season(?:ality)?|type|category|temporada|сезон\\S*'],
  ['size', 'size width'],
  ['width', 'width|section|ancho|ширина'],
  ['aspect', 'aspect|ratio|profile|series|height|perfil|профиль|высота'],
  ['rim', 'rim|diameter|dia|wheel|rin|диаметр|радиус'],
  ['size', '(?:t[iy]re|raw)?sizes?|dimensions?|medida|tamano|(?:типо)?размер'],
  ['description', '(?:brand|make) (?:and )?(?:model|product|pattern)'],
  ['brand', 'brand|make|manufacturer|mfr|mfg|marca|бренд|марка|производитель'],
  ['model', 'model|pattern|tread|style|design|product line|modelo|модель'],
  // A yes-or-no column, such as IsWinterTire.
  [null, '(?<=^ )(?:is|has)'],
  [
    'description',
    'desc(?:ription|ripcion)?|name|title|producto?|item|t[iy]res?|наименование|номенклатура|товар',
  ],
];

const HEADER_PATTERNS = HEADER_RULES.map(([kind, phrases]) => ({
  kind,
  // The optional prefix and suffix read headers in one case with no separator, such as UNITPRICE.
  pattern: new RegExp(
    ` (?:unit|sale|sell|list|retail|t[iy]re)?(?:${phrases})(?:price|fee|name|qty|index|rating|ratio)? `,
  ),
}));

/** Reduces `Table[UnitPrice]`, `UNIT_PRICE` and `Unit price ($)` alike to "unit price". */
export function normalizeHeader(header: string): string {
  return header
    .replace(/^\w+\[(.+)\]$/, '$1')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[#%€£₽]/g, ' $& ')
    .replace(/[\s_.,:;()[\]/$*?&+"'-]+/g, ' ')
    .trim();
}

/** Returns null for a header that is unknown or names something that an import does not use. */
export function classifyHeader(header: string): HeaderKind | null {
  const words = ` ${normalizeHeader(header)} `;
  return HEADER_PATTERNS.find(({ pattern }) => pattern.test(words))?.kind ?? null;
}
