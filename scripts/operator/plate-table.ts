import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import { getPlateKey } from '@/domain/vehicles/plate';
import { vehicleFormSchema } from '@/domain/vehicles/vehicle-form';
import type { PlateTable } from '@/functions/vehicles/look-up-plate';

const PLATE_TABLE_PATH = path.join(__dirname, '../../functions/vehicles/plate-table.json');
const REQUIRED_COLUMNS = ['plate', 'plateRegion', 'make', 'model', 'year', 'tireSize'];

/** Throws on the first bad row, so that a partial table never replaces a whole one. */
export function parsePlateTable(csv: string): PlateTable {
  const { data, errors, meta } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: 'greedy',
  });
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) throw new Error(`Missing columns: ${missingColumns.join(', ')}.`);
  if (errors[0]) throw new Error(`Data row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}.`);
  if (data.length === 0) throw new Error('The file has no data rows.');

  const table: PlateTable = {};
  for (const [index, row] of data.entries()) {
    const result = vehicleFormSchema.safeParse({ ...row, rearTireSize: row.rearTireSize || null });
    if (!result.data?.plate) {
      const column = String(result.error?.issues[0]?.path[0] ?? 'plate');
      throw new Error(`Data row ${index + 1}: invalid ${column} ${JSON.stringify(row[column])}.`);
    }
    const { plate, plateRegion, ...description } = result.data;
    const key = getPlateKey({ plate, plateRegion });
    if (table[key]) throw new Error(`Data row ${index + 1}: duplicate plate ${key}.`);
    table[key] = description;
  }
  return table;
}

export async function loadPlateTable(csvPath: string): Promise<object> {
  const table = parsePlateTable(await readFile(csvPath, 'utf8'));
  await writeFile(PLATE_TABLE_PATH, `${JSON.stringify(table, null, 2)}\n`);
  return { plateCount: Object.keys(table).length, file: PLATE_TABLE_PATH };
}
