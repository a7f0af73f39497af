import type { QuerySpec } from '../common/collections';
import { getBlocksPath, type Block } from './block';
import { getPartyKey } from './party';
import { REPORTS_PATH, type Report } from './report';

const MAX_BLOCKS_READ = 5000;
const REPORTS_PAGE_SIZE = 100;

export function queryUserBlocks(uid: string): QuerySpec<Block> {
  return { path: getBlocksPath({ type: 'user', id: uid }), limit: MAX_BLOCKS_READ };
}

export function queryShopBlocks(shopId: string): QuerySpec<Block> {
  return { path: getBlocksPath({ type: 'shop', id: shopId }), limit: MAX_BLOCKS_READ };
}

/** Finds the blocks both by and of a user. */
export function queryBlocksInvolvingUser(uid: string): QuerySpec<Block> {
  return {
    path: 'blocks',
    isCollectionGroup: true,
    where: [['partyKeys', 'array-contains', getPartyKey({ type: 'user', id: uid })]],
    limit: MAX_BLOCKS_READ,
  };
}

export function queryLatestReports(): QuerySpec<Report> {
  return { path: REPORTS_PATH, orderBy: [['at', 'desc']], limit: REPORTS_PAGE_SIZE };
}
