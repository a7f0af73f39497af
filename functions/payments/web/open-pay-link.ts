import { DomainError } from '@/domain/common/domain-error';
import { flattenText } from '@/domain/common/flatten-text';
import { DEFAULT_LANGUAGE } from '@/domain/common/languages';
import { JOBS_PATH } from '@/domain/jobs/job';
import { findPaymentBlocker } from '@/domain/payments/attempts';
import type { Ledger } from '@/domain/payments/ledger';
import type { PayLink } from '@/domain/payments/pay-link';
import type { ServerContext } from '../../core/context';
import { findDocument, getReference, requireDocument } from '../../core/database';
import { refreshLedger } from '../engine/reconcile';
import { startPayPageAttempt } from '../engine/start-attempt';
import { getPayLinkReference, getPayLinkUrl } from '../pay-link-address';
import { getPaymentServices } from '../payment-services';
import type { Bill, PayLinkPage } from './render-pay-link-page';

/** `return` is the payer coming back from the processor's page. */
export type PayLinkAction = 'view' | 'pay' | 'return';

interface PayLinkVisit {
  link: PayLink;
  ledger: Ledger;
  bill: Bill;
  isExpired: boolean;
  isReturning: boolean;
}

function choosePage({ link, ledger, bill, isExpired, isReturning }: PayLinkVisit): PayLinkPage {
  const { language, method } = link;
  const blocker = findPaymentBlocker(ledger, method);
  if (blocker === 'alreadyPaid') {
    const isOwnPayment = isReturning && ledger.entries.at(-1)?.method === method;
    return { language, bill, state: isOwnPayment ? 'received' : blocker };
  }
  if (isExpired) return { language, state: 'expired' };
  if (blocker) return { language, bill, state: blocker };
  const problem = isReturning && ledger.problem !== 'holdLapsed' ? ledger.problem : null;
  return { language, bill, state: 'payable', problem };
}

/** Only `pay` starts a payment, so a messaging app's link preview starts none. */
export async function openPayLink(
  context: ServerContext,
  token: string,
  action: PayLinkAction,
): Promise<PayLinkPage | { redirectUrl: string }> {
  const link = await findDocument(getPayLinkReference(context, token));
  if (!link) return { language: DEFAULT_LANGUAGE, state: 'expired' };
  const services = getPaymentServices(context);
  const [job, ledger] = await Promise.all([
    requireDocument(getReference(context.db, JOBS_PATH, link.jobId)),
    refreshLedger(services, link.jobId),
  ]);
  const { reference, agreedPriceCents } = job;
  const shopName = flattenText(job.shopName);
  const page = choosePage({
    link,
    ledger,
    bill: { shopName, reference, agreedPriceCents },
    isExpired: context.getNow() >= link.expiresAt,
    isReturning: action === 'return',
  });
  if (action !== 'pay' || page.state !== 'payable') return page;

  try {
    const redirectUrl = await startPayPageAttempt(services, ledger, {
      method: link.method,
      collectorId: link.collectorId,
      language: link.language,
      description: `${shopName} #${reference}`,
      returnUrl: `${getPayLinkUrl(context, token)}?returned`,
    });
    return { redirectUrl };
  } catch (error) {
    if (error instanceof DomainError) return { ...page, problem: 'unavailable' };
    throw error;
  }
}
