import { writeFile } from 'node:fs/promises';
import { deriveIndexes } from './derive-indexes';
import { runScript } from './run-command';

runScript(async () => {
  await writeFile('firestore.indexes.json', `${JSON.stringify(await deriveIndexes(), null, 2)}\n`);
});
