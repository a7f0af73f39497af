import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_LOCALES_DIRECTORY = 'src/i18n/locales';
export const SHARED_LOCALES_DIRECTORY = 'domain/locales';
export const SERVER_LOCALES_DIRECTORY = 'functions/i18n/locales';

function listEntries(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([childKey, child]) =>
    listEntries(child, `${key}.${childKey}`),
  );
}

/** Returns a language's strings by their dotted keys. */
export function readLocale(localesDirectory, language) {
  const directory = path.join(localesDirectory, language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.flatMap((fileName) =>
      listEntries(
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
        path.basename(fileName, '.json'),
      ),
    ),
  );
}
