// Both exceed every limit: a photo has 600,000 characters, and a coverage area 2,000 ZIPs.
const OVERSIZED_TEXT_LENGTH = 700_000;
const OVERSIZED_ITEM_COUNT = 2001;
const ID_FIELD = /((?<!business)Id|\.u?id|[kK]ey)$/;

/** Lists copies of `input` in which one value, at any depth, is one of `listReplacements(value)`. */
function listVariants(input, listReplacements, path = 'input') {
  const ownVariants = listReplacements(input, path).map((value) => ({ path, input: value }));
  if (typeof input !== 'object' || input === null) return ownVariants;
  const nestedVariants = Object.entries(input).flatMap(([key, child]) =>
    listVariants(child, listReplacements, `${path}.${key}`).map((variant) => ({
      path: variant.path,
      input: Object.assign(structuredClone(input), { [key]: variant.input }),
    })),
  );
  return [...ownVariants, ...nestedVariants];
}

function listMalformedValues(value, path) {
  const otherDocumentPaths = ID_FIELD.test(path) ? ['', 'a/b/c', '__id__'] : [];
  if (typeof value === 'string') return [7, [value], ...otherDocumentPaths];
  if (typeof value === 'number') return [String(value), NaN];
  return value === null ? [[], ...otherDocumentPaths] : ['text'];
}

function listOversizedValues(value) {
  if (typeof value === 'number') return [Number.MAX_VALUE, -Number.MAX_VALUE];
  if (Array.isArray(value)) return [Array(OVERSIZED_ITEM_COUNT).fill(value[0])];
  // The valid text stays in front, for the readers that look for a value inside a longer text.
  return typeof value === 'string' ? [`${value} `.padEnd(OVERSIZED_TEXT_LENGTH, 'x')] : [];
}

export function listInvalidInputs(validInput) {
  return [
    { path: 'input', input: null },
    ...listVariants(validInput, listMalformedValues),
    ...listVariants(validInput, listOversizedValues),
  ];
}
