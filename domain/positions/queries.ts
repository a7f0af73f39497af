import type { QuerySpec } from '../common/collections';
import type { Instant } from '../common/time';
import { MAX_MEMBERS } from '../members/member';
import { getShopPositionsPath, type PositionDocument } from './position';

export function queryShopPositions(shopId: string): QuerySpec<PositionDocument> {
  return { path: getShopPositionsPath(shopId), orderBy: [['at', 'desc']], limit: MAX_MEMBERS };
}

/** Covers the positions of every shop and every job. */
export function queryPositionsBefore(instant: Instant): QuerySpec<PositionDocument> {
  return {
    path: 'positions',
    isCollectionGroup: true,
    where: [['at', '<', new Date(instant)]],
    limit: 500,
  };
}
