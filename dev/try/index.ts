// Shows how the product reads an input file: one JSON line out for each line or row in.
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { maskContacts } from '@/domain/chat/mask-contacts';
import { parseTireSize } from '@/domain/tires/tire-size';

import { readJsonLines } from './json-lines';
import { describePriceList, PRICE_LIST_OPTION_NAMES, type PriceListOptions } from './price-list';

const USAGE = [
  'Usage: npm run -s try -- size|mask|triage|price-list FILE [--OPTION VALUE]...',
  'Options for price-list (give a sheet or column by name, or by position from 1):',
  ...PRICE_LIST_OPTION_NAMES.map((name) => `  --${name}`),
].join('\n');

async function describeFile(
  kind: string,
  filePath: string,
  options: PriceListOptions,
): Promise<object[]> {
  switch (kind) {
    case 'size': {
      const rows = await readJsonLines(filePath, z.object({ input: z.string() }));
      return rows.map(({ input }) => parseTireSize(input));
    }
    case 'mask': {
      const rows = await readJsonLines(filePath, z.object({ text: z.string() }));
      return rows.map(({ text }) => ({ text: maskContacts(text) }));
    }
    case 'triage': {
      const rows = await readJsonLines(
        filePath,
        z.object({ text: z.string(), lang: z.string().default('en') }),
      );
      // Imported on use, so that the other kinds do not load twelve vocabularies.
      const { describeTriage } = await import('./triage');
      return rows.map(describeTriage);
    }
    case 'price-list':
      return describePriceList(filePath, options);
    default:
      throw new Error(`Unknown kind "${kind}"\n${USAGE}`);
  }
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      PRICE_LIST_OPTION_NAMES.map((name) => [name, { type: 'string' } as const]),
    ),
  });
  const [kind, filePath, ...extraArguments] = positionals;
  if (!kind || !filePath || extraArguments.length > 0) throw new Error(USAGE);

  const lines = await describeFile(kind, filePath, values);
  process.stdout.write(lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
