import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatColumnLetters(columnIndex) {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : formatColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

function buildCellXml(address, value) {
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${address}" t="s"><v>${value.sharedStringIndex}</v></c>`;
}

/** A value is a number, XML text, or `{ sharedStringIndex }`. */
export function buildRowsXml(rows) {
  return rows
    .map((values, rowIndex) => {
      const cells = values.map((value, columnIndex) =>
        buildCellXml(`${formatColumnLetters(columnIndex)}${rowIndex + 1}`, value),
      );
      return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    })
    .join('');
}

/** Returns the XML of each entry of an xlsx file, by its path. */
export function buildWorkbookEntries(rowsXmlBySheet, sharedStrings = []) {
  const names = Object.keys(rowsXmlBySheet);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const relationships = names.map(
    (name) =>
      `<Relationship Id="${name}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${name}.xml"/>`,
  );
  const worksheets = names.map((name) => [
    `xl/worksheets/${name}.xml`,
    `<worksheet><sheetData>${rowsXmlBySheet[name]}</sheetData></worksheet>`,
  ]);
  const strings = sharedStrings.map((text) => `<si><t>${text}</t></si>`);
  return {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${strings.join('')}</sst>`,
    ...Object.fromEntries(worksheets),
  };
}

export function zipEntries(xmlByPath) {
  const entries = Object.entries(xmlByPath).map(([path, xml]) => [path, strToU8(xml)]);
  return zipSync(Object.fromEntries(entries), { level: 1, mtime: Date.UTC(2027, 0) });
}

export function buildWorkbook(rowsXmlBySheet, sharedStrings) {
  return zipEntries(buildWorkbookEntries(rowsXmlBySheet, sharedStrings));
}
