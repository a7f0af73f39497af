import type { Firestore } from 'firebase-admin/firestore';
import type { Instant } from '@/domain/common/time';
import { getFunctionUrl, getLocalPorts, LOOPBACK_HOST } from '../local-project';
import { createProcessor, type Processor } from './processor';
import { createProcessorStore } from './processor-store';

/** Creates the stand-in on the emulator, with its pages served by the `dev` function. */
export function createDevProcessor(db: Firestore, getNow: () => Instant = Date.now): Processor {
  const host = process.env.LUGLINE_HOST ?? LOOPBACK_HOST;
  const ports = getLocalPorts(Number(process.env.LUGLINE_PORT));
  const baseUrl = `${getFunctionUrl(host, ports, 'dev')}/processor`;
  return createProcessor({ store: createProcessorStore(db), getNow, baseUrl });
}
