import { createMemoryProcessor } from '@/test/support/memory-processor';
import { describePaymentGatewayContract } from '@/test/contracts/payment-gateway';
import { getTestCardToken } from './test-cards';

describePaymentGatewayContract('stand-in processor', () => {
  const clock = { now: Date.UTC(2027, 1, 1) };
  const { gateway, presentCard, takeEvents, getChargedCents } = createMemoryProcessor(clock);
  return {
    gateway,
    takeEvents,
    getChargedCents,
    createToken: getTestCardToken,
    presentCard: ({ paymentId }) => presentCard(paymentId, 'approved'),
    lapseHold: ({ holdExpiresAt }) => {
      clock.now = holdExpiresAt;
    },
  };
});
