import {
  evaluateRule,
  selectRule,
  type RulePrice,
  type RuleSubject,
} from '@/domain/auto-quotes/evaluate-rule';
import { queryEnabledRules } from '@/domain/auto-quotes/queries';
import type { AutoQuoteRule } from '@/domain/auto-quotes/rule';
import type { RuleOutcome } from '@/domain/auto-quotes/rule-test';
import { maskContacts } from '@/domain/chat/mask-contacts';
import type { Instant } from '@/domain/common/time';
import { getDrivingKm } from '@/domain/geo/distance';
import { createQuote, type Quote } from '@/domain/requests/quote';
import { findShopMismatch } from '@/domain/requests/recipients';
import type { Request } from '@/domain/requests/request';
import { listVehicleTireSizes } from '@/domain/requests/requested-tires';
import type { Shop } from '@/domain/shops/shop';
import type { ServerContext } from '../core/context';
import { runQuery } from '../core/database';
import { findEarliestSlots } from '../scheduling/availability';

interface RuleCandidate {
  shop: Shop;
  rule: AutoQuoteRule;
  subject: RuleSubject;
}

function priceCandidate(
  { gateway }: ServerContext,
  { shop, rule, subject }: RuleCandidate,
): RulePrice | Exclude<RuleOutcome, RulePrice> {
  const price = evaluateRule(rule, subject);
  if ('mismatch' in price) return price;
  const mismatch = findShopMismatch(shop, subject, gateway !== null);
  return mismatch ? { mismatch } : price;
}

function findCandidateSlots(
  context: ServerContext,
  candidates: RuleCandidate[],
): Promise<(Instant | null)[]> {
  const searches = candidates.map(({ shop, rule, subject }) => ({
    shop,
    need: { ...subject, durationMin: rule.durationMin },
  }));
  return findEarliestSlots(context, searches);
}

/** Decides what one rule quotes in a test, by the same two steps as `createRuleQuotes`. */
export async function applyRule(
  context: ServerContext,
  candidate: RuleCandidate,
): Promise<RuleOutcome> {
  const price = priceCandidate(context, candidate);
  if ('mismatch' in price) return price;
  const [slotStart] = await findCandidateSlots(context, [candidate]);
  return slotStart ? { ...price, slotStart } : { mismatch: 'slot' };
}

function findPricedCandidate(
  context: ServerContext,
  request: Request,
  shop: Shop,
  rules: AutoQuoteRule[],
): (RuleCandidate & RulePrice) | null {
  const subject: RuleSubject = {
    ...request,
    vehicleTireSizes: listVehicleTireSizes(request.vehicle),
    distanceKm: getDrivingKm(shop.location, request.area),
  };
  const rule = selectRule(
    rules.filter(({ shopId }) => shopId === shop.id),
    subject,
  );
  if (!rule) return null;
  const candidate = { shop, rule, subject };
  const price = priceCandidate(context, candidate);
  return 'mismatch' in price ? null : { ...candidate, ...price };
}

/** Returns at most one quote for each of `shops`, from their enabled rules. It writes nothing. */
export async function createRuleQuotes(
  context: ServerContext,
  request: Request,
  shops: Shop[],
): Promise<Quote[]> {
  if (shops.length === 0) return [];
  const shopIds = shops.map((shop) => shop.id);
  const rules = await runQuery(context.db, queryEnabledRules(request.category, ...shopIds));
  const candidates = shops.flatMap(
    (shop) => findPricedCandidate(context, request, shop, rules) ?? [],
  );
  const slotStarts = await findCandidateSlots(context, candidates);
  return candidates.flatMap(({ shop, rule, priceCents }, index) => {
    const slotStart = slotStarts[index];
    if (!slotStart) return [];
    return createQuote(request, shop, {
      priceCents,
      slotStart,
      durationMin: rule.durationMin,
      guaranteeMonths: rule.guaranteeMonths,
      note: maskContacts(rule.note),
      source: 'rule',
      sentAt: context.getNow(),
    });
  });
}
