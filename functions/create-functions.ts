import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/v2/core';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, onRequest, type CallableRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { DomainError } from '@/domain/common/domain-error';
import type { Caller } from './core/authorize';
import { createServerContext, type ServerContext, type ServiceFactory } from './core/context';
import { logFailure } from './core/log';
import { executeCall } from './execute-call';
import { foldJobEdits } from './jobs/fold-job-edits';
import { handleWebRequest } from './payments/web/handle-web-request';
import { runSweep } from './sweep';

type ApiRequest = CallableRequest<{ name?: unknown; input?: unknown } | null>;

interface Server {
  functions: Record<'api' | 'onJobEdit' | 'sweep' | 'web', unknown>;
  /** Available once a function has been invoked. */
  getContext: () => ServerContext;
}

function getCaller({ auth, rawRequest }: ApiRequest): Caller {
  // Google's front end appends the peer's address; earlier entries are the client's own claim.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    ipAddress: forwardedAddress ?? rawRequest.ip ?? '',
    token: auth ? { ...auth.token, uid: auth.uid } : null,
  };
}

async function handleApiRequest(context: ServerContext, request: ApiRequest): Promise<unknown> {
  try {
    return await executeCall(context, getCaller(request), request.data?.name, request.data?.input);
  } catch (error) {
    if (error instanceof DomainError) {
      throw new HttpsError('failed-precondition', error.code, {
        code: error.code,
        params: error.params,
      });
    }
    logFailure(`Call ${String(request.data?.name)}`, error);
    throw new HttpsError('unknown', 'Unexpected server error');
  }
}

/** All calls share one function, so one warm instance serves a whole user flow. */
export function createFunctions(createServices: ServiceFactory): Server {
  let context: ServerContext;
  onInit(() => {
    context = createServerContext(initializeApp(), createServices);
  });
  const functions = {
    api: onCall((request: ApiRequest) => handleApiRequest(context, request)),
    web: onRequest((request, response) => handleWebRequest(context, request, response)),
    onJobEdit: onDocumentCreated('jobs/{jobId}/edits/{batchId}', (event) =>
      foldJobEdits(context, event.params.jobId),
    ),
    sweep: onSchedule({ schedule: 'every 5 minutes', timeoutSeconds: 280 }, () =>
      runSweep(context),
    ),
  };
  return { functions, getContext: () => context };
}
