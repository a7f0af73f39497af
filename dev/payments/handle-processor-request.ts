import type { ServerContext } from '@/functions/core/context';
import type { WebRequest, WebResponse } from '@/functions/payments/web/http';
import { deliverEvents } from './deliver-events';
import { createDevProcessor } from './dev-processor';
import { renderPayPage } from './pay-page';
import type { ProcessorPayment } from './processor-payment';
import { createProcessorStore } from './processor-store';
import { findTestCardByNumber } from './test-cards';

const ROUTE_PATTERN = /^\/processor\/(?:pages|reader)\/(?<paymentId>\w+)$/;

/** Presents the posted card. Returns the processor's own error, if there is one. */
async function presentPostedCard(
  { db }: ServerContext,
  payment: ProcessorPayment,
  request: WebRequest,
): Promise<string | undefined> {
  const cardName = findTestCardByNumber(String(request.body?.cardNumber));
  if (!cardName) return 'Enter one of the test cards.';
  return createDevProcessor(db)
    .presentCard(payment.id, cardName)
    .then(
      () => undefined,
      (error: Error) => error.message,
    );
}

/** Serves the stand-in's pay page, and the endpoint that its tap-to-pay reader posts to. */
export async function handleProcessorRequest(
  context: ServerContext,
  request: WebRequest,
  response: WebResponse,
): Promise<void> {
  const paymentId = ROUTE_PATTERN.exec(request.path)?.groups?.paymentId;
  const payment = paymentId && (await createProcessorStore(context.db).findPayment(paymentId));
  if (!payment) {
    response.sendStatus(404);
    return;
  }

  const { page, amountCents } = payment;
  const isPost = request.method === 'POST';
  const error = isPost ? await presentPostedCard(context, payment, request) : undefined;
  if (!page) {
    response.set('Access-Control-Allow-Origin', '*').sendStatus(error ? 504 : 204);
  } else if (error || (!isPost && payment.state === 'open')) {
    response.send(renderPayPage({ description: page.description, amountCents, error }));
  } else {
    await deliverEvents(context, payment.id);
    response.redirect(303, page.returnUrl);
  }
}
