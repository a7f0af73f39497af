import { onRequest } from 'firebase-functions/v2/https';
import { createFunctions } from '@/functions/create-functions';
import { runSweep } from '@/functions/sweep';
import { deliverLateEvents } from '../payments/deliver-events';
import { handleProcessorRequest } from '../payments/handle-processor-request';
import { listInboxMessages, renderInboxPage } from './inbox';
import { createDevServices } from './services';

const { functions, getContext } = createFunctions((db) =>
  createDevServices(db, { printLine: console.log }),
);

export const { api, onJobEdit, web } = functions;

export const dev = onRequest(async (request, response) => {
  const context = getContext();
  if (request.path === '/inbox') {
    response.send(renderInboxPage(await listInboxMessages(context.db)));
  } else if (request.path === '/sweep' && request.method === 'POST') {
    await runSweep(context);
    await deliverLateEvents(context);
    response.sendStatus(204);
  } else if (request.path.startsWith('/processor/')) {
    await handleProcessorRequest(context, request, response);
  } else {
    response.sendStatus(404);
  }
});
