import { DomainError } from '@/domain/common/domain-error';
import { getBlocksPath } from '@/domain/moderation/block';
import { getPartyKey, type Party } from '@/domain/moderation/party';
import type { UserContext } from '../core/context';
import { getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { findMember } from '../members/find-member';
import { readContent } from './read-content';

/** Any member can block a customer for the shop, since any member can be the one harassed. */
export async function blockAuthor(
  context: UserContext,
  { content }: HandlerInput<'blockAuthor'>,
): Promise<HandlerOutput<'blockAuthor'>> {
  const { reader, author, authorName } = await readContent(context, content);
  const id = getPartyKey(author);
  await getReference(context.db, getBlocksPath(reader), id).set({
    id,
    owner: reader,
    target: author,
    partyKeys: [getPartyKey(reader), id],
    targetName: authorName,
    at: context.getNow(),
  });
  return {};
}

async function canActFor({ db, uid }: UserContext, party: Party): Promise<boolean> {
  if (party.type === 'user') return party.id === uid;
  return (await findMember(db, party.id, uid)) !== null;
}

export async function removeBlock(
  context: UserContext,
  { owner, target }: HandlerInput<'removeBlock'>,
): Promise<HandlerOutput<'removeBlock'>> {
  if (!(await canActFor(context, owner))) throw new DomainError('common.errors.notFound');
  await getReference(context.db, getBlocksPath(owner), getPartyKey(target)).delete();
  return {};
}
