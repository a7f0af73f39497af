import { initializeApp } from 'firebase-admin/app';
import type { Firestore } from 'firebase-admin/firestore';
import type { Instant } from '@/domain/common/time';
import {
  createServerContext,
  type ServerContext,
  type ServerServices,
} from '@/functions/core/context';
import { getFunctionUrl, getLocalPorts, LOCAL_PROJECT_ID, LOOPBACK_HOST } from '../local-project';
import { createDevProcessor } from '../payments/dev-processor';
import { SAMPLE_PLATES } from '../sample-data/plates';
import { createInboxSender } from './inbox';

interface DevServiceOptions {
  getNow?: () => Instant;
  printLine?: (line: string) => void;
}

/** Creates the stand-ins for the address that the launcher put in the environment. */
export function createDevServices(
  db: Firestore,
  { getNow, printLine = () => {} }: DevServiceOptions,
): ServerServices {
  const host = process.env.LUGLINE_HOST ?? LOOPBACK_HOST;
  const ports = getLocalPorts(Number(process.env.LUGLINE_PORT));
  const inbox = createInboxSender(db, printLine);
  return {
    appUrl: `http://${host}:${ports.web}`,
    publicUrl: getFunctionUrl(host, ports, 'web'),
    hashSecret: 'local-development-hash-secret',
    mail: inbox,
    sms: inbox,
    gateway: createDevProcessor(db, getNow).gateway,
    plateTable: SAMPLE_PLATES,
  };
}

/** Creates a context for code outside the Functions emulator: the seed, tests and benchmarks. */
export function createDevContext(
  projectId: string = LOCAL_PROJECT_ID,
  getNow: () => Instant = Date.now,
): ServerContext {
  const app = initializeApp({ projectId }, projectId);
  return { ...createServerContext(app, (db) => createDevServices(db, { getNow })), getNow };
}
