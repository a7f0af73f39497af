import type { QuerySpec } from '../common/collections';
import { SHOPS_PATH, type Shop } from './shop';

const MAX_SHOPS_PER_ZIP = 1000;

export function queryShopsCoveringZip(zip: string): QuerySpec<Shop> {
  return {
    path: SHOPS_PATH,
    where: [['coverageZips', 'array-contains', zip]],
    limit: MAX_SHOPS_PER_ZIP,
  };
}
