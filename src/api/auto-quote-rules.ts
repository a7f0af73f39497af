import {
  getRulesPath,
  serializeTerms,
  type AutoQuoteRule,
  type RuleKey,
  type RuleTerms,
} from '@/domain/auto-quotes/rule';
import { callServer } from './call-server';
import { deleteDocument, setDocument, updateDocument } from './documents';

export function addRule({ id, shopId }: RuleKey, terms: RuleTerms): Promise<void> {
  return setDocument(getRulesPath(shopId), id, { ...terms, id, shopId, enabled: false });
}

/** Changed terms switch the rule off until they are tested. Unchanged terms leave it as it is. */
export async function updateRule(rule: AutoQuoteRule, terms: RuleTerms): Promise<void> {
  if (serializeTerms(terms) === serializeTerms(rule)) return;
  await updateDocument(getRulesPath(rule.shopId), rule.id, { ...terms, enabled: false });
}

export async function setRuleEnabled({ id, shopId }: RuleKey, isEnabled: boolean): Promise<void> {
  if (isEnabled) await callServer('enableRule', { ruleId: id });
  else await updateDocument(getRulesPath(shopId), id, { enabled: false });
}

export function deleteRule({ id, shopId }: RuleKey): Promise<void> {
  return deleteDocument(getRulesPath(shopId), id);
}
