import { evaluateRule, selectRule, type RuleSubject } from '@/domain/auto-quotes/evaluate-rule';
import { queryEnabledRules } from '@/domain/auto-quotes/queries';
import type { AutoQuoteRule } from '@/domain/auto-quotes/rule';
import type { RuleOutcome } from '@/domain/auto-quotes/rule-test';
import { maskContacts } from '@/domain/chat/mask-contacts';
import { getDrivingKm } from '@/domain/geo/distance';
import { createQuote, type Quote } from '@/domain/requests/quote';
import { findShopMismatch } from '@/domain/requests/recipients';
import type { Request } from '@/domain/requests/request';
import { listVehicleTireSizes } from '@/domain/requests/requested-tires';
import type { Shop } from '@/domain/shops/shop';
import type { ServerContext } from '../core/context';
import { runQuery } from '../core/database';
import { findEarliestSlot } from '../scheduling/availability';

/** Decides what `rule` quotes for `subject`. Both a test and a real request run this. */
export async function applyRule(
  context: ServerContext,
  shop: Shop,
  rule: AutoQuoteRule,
  subject: RuleSubject,
): Promise<RuleOutcome> {
  const price = evaluateRule(rule, subject);
  if ('mismatch' in price) return price;
  const mismatch = findShopMismatch(shop, subject, context.gateway !== null);
  if (mismatch) return { mismatch };
  const slotStart = await findEarliestSlot(context, shop, {
    ...subject,
    durationMin: rule.durationMin,
  });
  return slotStart === null ? { mismatch: 'slot' } : { ...price, slotStart };
}

async function createRuleQuote(
  context: ServerContext,
  request: Request,
  shop: Shop,
  rules: AutoQuoteRule[],
): Promise<Quote | null> {
  const subject: RuleSubject = {
    ...request,
    vehicleTireSizes: listVehicleTireSizes(request.vehicle),
    distanceKm: getDrivingKm(shop.location, request.area),
  };
  const rule = selectRule(rules, subject);
  if (!rule) return null;
  const outcome = await applyRule(context, shop, rule, subject);
  if ('mismatch' in outcome) return null;
  return createQuote(request, shop, {
    priceCents: outcome.priceCents,
    slotStart: outcome.slotStart,
    durationMin: rule.durationMin,
    guaranteeMonths: rule.guaranteeMonths,
    note: maskContacts(rule.note),
    source: 'rule',
    sentAt: context.getNow(),
  });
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
  const quotes = await Promise.all(
    shops.map((shop) => {
      const shopRules = rules.filter((rule) => rule.shopId === shop.id);
      return createRuleQuote(context, request, shop, shopRules);
    }),
  );
  return quotes.filter((quote) => quote !== null);
}
