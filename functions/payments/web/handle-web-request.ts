import type { ServerContext } from '../../core/context';
import { logFailure } from '../../core/log';
import { receiveEvent } from '../engine/reconcile';
import { getPaymentServices } from '../payment-services';
import type { WebRequest, WebResponse } from './http';
import { openPayLink, type PayLinkAction } from './open-pay-link';
import { renderPayLinkPage } from './render-pay-link-page';

const PAY_LINK_PATH = /^\/pay\/(?<token>\w{1,100})$/;
// The address is a secret: it must stay out of caches, referrers and search engines.
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

function getPayLinkAction({ method, query }: WebRequest): PayLinkAction {
  if (method === 'POST') return 'pay';
  return 'returned' in query ? 'return' : 'view';
}

async function routeRequest(
  context: ServerContext,
  request: WebRequest,
  response: WebResponse,
): Promise<void> {
  const token = PAY_LINK_PATH.exec(request.path)?.groups?.token;
  if (token) {
    const result = await openPayLink(context, token, getPayLinkAction(request));
    response.set(PAGE_HEADERS);
    if ('redirectUrl' in result) response.redirect(303, result.redirectUrl);
    else response.status(result.state === 'expired' ? 410 : 200).send(renderPayLinkPage(result));
  } else if (request.path === '/payment-events' && request.method === 'POST') {
    const event = { body: request.rawBody?.toString() ?? '', headers: request.headers };
    response.sendStatus((await receiveEvent(getPaymentServices(context), event)) ? 200 : 400);
  } else {
    response.sendStatus(404);
  }
}

/** Serves pay links and receives the processor's events. A 500 makes the processor send again. */
export async function handleWebRequest(
  context: ServerContext,
  request: WebRequest,
  response: WebResponse,
): Promise<void> {
  try {
    await routeRequest(context, request, response);
  } catch (error) {
    logFailure('Web request', error);
    response.sendStatus(500);
  }
}
