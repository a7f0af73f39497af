import { createHmac, timingSafeEqual } from 'node:crypto';
import type { GatewayPayment } from '@/domain/payments/gateway-payment';
import type { SignedEvent } from '@/functions/payments/gateway';

const SIGNING_SECRET = 'local-development-event-secret';
const SIGNATURE_HEADER = 'x-processor-signature';

function computeSignature(body: string): Buffer {
  return createHmac('sha256', SIGNING_SECRET).update(body).digest();
}

export function signEvent(payment: GatewayPayment): {
  body: string;
  headers: Record<string, string>;
} {
  const body = JSON.stringify(payment);
  const signature = computeSignature(body).toString('hex');
  return { body, headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signature } };
}

export async function verifyEvent({ body, headers }: SignedEvent): Promise<GatewayPayment | null> {
  const expected = computeSignature(body);
  const actual = Buffer.from(String(headers[SIGNATURE_HEADER]), 'hex');
  const isValid = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isValid ? (JSON.parse(body) as GatewayPayment) : null;
}
