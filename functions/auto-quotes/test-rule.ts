import { triageText } from '@/domain/assistant/triage-text';
import type { RuleSubject } from '@/domain/auto-quotes/evaluate-rule';
import { getRulesPath, serializeTerms } from '@/domain/auto-quotes/rule';
import { getDrivingKm } from '@/domain/geo/distance';
import { createRequestedTires } from '@/domain/requests/requested-tires';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { findTireSizes } from '@/domain/tires/tire-size';
import type { MemberContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireZipArea } from '../geo/zip-table';
import { applyRule } from './rule-quotes';

/** Reads the sample as the assistant would read a customer's first message. */
function parseSample(
  shop: Shop,
  { text, language, zip, installPlace }: HandlerInput<'testRule'>,
): RuleSubject {
  const { categories, tireQuantity } = triageText(text, language);
  const [category] = categories;
  const sizes = findTireSizes(text);
  return {
    category,
    tires: category === 'tire_replacement' ? createRequestedTires(sizes, tireQuantity) : [],
    vehicleTireSizes: sizes,
    zip,
    installPlace,
    distanceKm: getDrivingKm(shop.location, requireZipArea(zip)),
  };
}

export async function testRule(
  context: MemberContext,
  input: HandlerInput<'testRule'>,
): Promise<HandlerOutput<'testRule'>> {
  const { db, shopId } = context;
  const ruleReference = getReference(db, getRulesPath(shopId), input.ruleId);
  const [rule, shop] = await Promise.all([
    requireDocument(ruleReference),
    requireDocument(getReference(db, SHOPS_PATH, shopId)),
  ]);
  const subject = parseSample(shop, input);
  const outcome = await applyRule(context, { shop, rule, subject });
  // The terms that were read are recorded, so an edit made during the test is still untested.
  await ruleReference.update({
    testedTerms: serializeTerms(rule),
    lastTestResult: 'mismatch' in outcome ? outcome.mismatch : String(outcome.priceCents),
  });
  return { subject, outcome };
}
