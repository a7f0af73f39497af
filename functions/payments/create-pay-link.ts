import { PROFILES_PATH } from '@/domain/account/profile';
import { DomainError } from '@/domain/common/domain-error';
import { flattenText } from '@/domain/common/flatten-text';
import { getFormatter } from '@/domain/common/format';
import { DEFAULT_LANGUAGE, type Language } from '@/domain/common/languages';
import { DAY_MS } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import { assertPayable } from '@/domain/payments/attempts';
import { PAY_LINK_LIFETIME_MS, type PayLink } from '@/domain/payments/pay-link';
import type { MemberContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { deriveId } from '../core/hash';
import { logFailure } from '../core/log';
import { consumeRateLimit } from '../core/rate-limit';
import { getTranslate } from '../i18n/translate';
import { requireShopJob } from '../jobs/job-access';
import { changeLedger } from './engine/change-ledger';
import { getPayLinkReference, getPayLinkUrl } from './pay-link-address';
import { getPaymentServices } from './payment-services';

/** An expired link is kept this long, so that it can still say "already paid". */
const RETENTION_MS = 30 * DAY_MS;
const SEND_LIMIT = { name: 'payLinkMessage', maxPerHour: 5 };

/** Texts and mails `url` to the customer. Returns whether any message was accepted. */
async function sendPayLink(
  context: MemberContext,
  job: Job,
  url: string,
  language: Language,
): Promise<boolean> {
  await consumeRateLimit(context, SEND_LIMIT, job.id);
  const t = getTranslate(language);
  const { phone, email } = job.customer;
  const amount = getFormatter(language).formatMoney(job.agreedPriceCents);
  const values = { shop: flattenText(job.shopName), reference: job.reference, amount, url };
  const text = t('payments.link.message', values);
  const subject = t('payments.link.subject', values);

  const deliveries: Promise<void>[] = [];
  if (phone && context.sms) deliveries.push(context.sms.sendSms({ to: phone, text }));
  if (email) deliveries.push(context.mail.sendMail({ to: email, subject, text }));
  const results = await Promise.allSettled(deliveries);
  for (const result of results) {
    if (result.status === 'rejected') logFailure('Pay link message', result.reason);
  }
  return results.some(({ status }) => status === 'fulfilled');
}

async function buildPayLink(
  { db, uid, getNow }: MemberContext,
  job: Job,
  fields: Pick<PayLink, 'id' | 'method'>,
): Promise<PayLink> {
  const customer = await findDocument(getReference(db, PROFILES_PATH, job.customerId));
  const expiresAt = getNow() + PAY_LINK_LIFETIME_MS;
  return {
    ...fields,
    jobId: job.id,
    collectorId: uid,
    language: customer?.locale ?? DEFAULT_LANGUAGE,
    isSent: false,
    expiresAt,
    deleteAt: new Date(expiresAt + RETENTION_MS),
  };
}

export async function createPayLink(
  context: MemberContext,
  { jobId, key, method }: HandlerInput<'createPayLink'>,
): Promise<HandlerOutput<'createPayLink'>> {
  const job = await requireShopJob(context, jobId);
  if (!context.gateway) throw new DomainError('payments.errors.noGateway');
  assertPayable(await changeLedger(getPaymentServices(context), jobId), method);

  const token = deriveId(context, 'payLink', jobId, method, key);
  const url = getPayLinkUrl(context, token);
  const reference = getPayLinkReference(context, token);
  const stored = await findDocument(reference);
  const link = stored ?? (await buildPayLink(context, job, { id: reference.id, method }));
  if (!stored) await reference.set(link);
  if (method === 'qr' || link.isSent)
    return { url, expiresAt: link.expiresAt, isSent: link.isSent };

  const isSent = await sendPayLink(context, job, url, link.language);
  await reference.update({ isSent });
  return { url, expiresAt: link.expiresAt, isSent };
}
