import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import { getPartyKey, type Party } from './party';

/**
 * Between a customer and a shop, a block by either stops messages, leads and new bookings.
 * It also hides the target's reviews and replies from its owner.
 */
export interface Block {
  /** The party key of `target`. */
  id: string;
  owner: Party;
  target: Party;
  /** The keys of `owner` and `target`, so that one query finds the blocks in both directions. */
  partyKeys: string[];
  targetName: string;
  at: Instant;
}

export function getBlocksPath({ type, id }: Party): CollectionPath<Block> {
  return `${type === 'user' ? 'profiles' : 'shops'}/${id}/blocks`;
}

export function findBlock(blocks: Block[], owner: Party, target: Party): Block | undefined {
  return blocks.find(
    (block) => block.id === getPartyKey(target) && getPartyKey(block.owner) === getPartyKey(owner),
  );
}
