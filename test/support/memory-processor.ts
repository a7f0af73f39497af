import { createProcessor } from '@/dev/payments/processor';
import { getChargedCents } from '@/dev/payments/processor-payment';

/** Creates the stand-in processor with its books in a Map, by payment ID. */
export function createMemoryProcessor(clock) {
  const books = new Map();
  const store = {
    insertPayment: async (payment) => {
      if (!books.has(payment.id)) books.set(payment.id, payment);
    },
    findPayment: async (id) => books.get(id) ?? null,
    updatePayment: async (id, update) => {
      if (!books.has(id)) throw new Error(`No payment has the ID ${id}.`);
      books.set(id, update(books.get(id)));
      return books.get(id);
    },
  };
  const baseUrl = 'https://processor.example';
  return {
    ...createProcessor({ store, getNow: () => clock.now, baseUrl }),
    books,
    getChargedCents: (id) => getChargedCents(books.get(id)),
  };
}
