import { createProcessor } from '@/dev/payments/processor';
import { getChargedCents } from '@/dev/payments/processor-payment';

/** Creates the stand-in processor with its payments in a Map. */
export function createMemoryProcessor(clock) {
  const paymentsById = new Map();
  const store = {
    insertPayment: async (payment) => {
      if (!paymentsById.has(payment.id)) paymentsById.set(payment.id, payment);
    },
    findPayment: async (id) => paymentsById.get(id) ?? null,
    updatePayment: async (id, update) => {
      if (!paymentsById.has(id)) throw new Error(`No payment has the ID ${id}.`);
      paymentsById.set(id, update(paymentsById.get(id)));
      return paymentsById.get(id);
    },
  };
  const baseUrl = 'https://processor.example';
  return {
    ...createProcessor({ store, getNow: () => clock.now, baseUrl }),
    paymentsById,
    getChargedCents: (id) => getChargedCents(paymentsById.get(id)),
  };
}
