import { readFile } from 'node:fs/promises';

import { z } from 'zod';

/** Reads a file of one JSON value a line, ignoring blank lines. Throws at the first invalid line. */
export async function readJsonLines<Row>(filePath: string, schema: z.ZodType<Row>): Promise<Row[]> {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  return text.split(/\r\n?|\n/).flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [schema.parse(JSON.parse(line))];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${filePath}:${index + 1}: ${reason}`, { cause: error });
    }
  });
}
