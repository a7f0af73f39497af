import type { CollectionPath } from '../common/collections';
import type { ImportChoices } from './import-choices';

/** The choices that a shop last made for files with one set of headers. */
interface ImportLayout {
  /** From `getLayoutKey`. */
  id: string;
  choices: ImportChoices;
}

export function getImportLayoutsPath(shopId: string): CollectionPath<ImportLayout> {
  return `shops/${shopId}/office/priceList/layouts`;
}
