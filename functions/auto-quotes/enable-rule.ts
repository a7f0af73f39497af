import { getRulesPath, isRuleTested } from '@/domain/auto-quotes/rule';
import { DomainError } from '@/domain/common/domain-error';
import type { MemberContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';

export async function enableRule(
  { db, shopId }: MemberContext,
  { ruleId }: HandlerInput<'enableRule'>,
): Promise<HandlerOutput<'enableRule'>> {
  const reference = getReference(db, getRulesPath(shopId), ruleId);
  await db.runTransaction(async (transaction) => {
    const rule = await requireDocument(reference, transaction);
    if (!isRuleTested(rule)) throw new DomainError('leads.errors.ruleUntested');
    transaction.update(reference, { enabled: true });
  });
  return {};
}
