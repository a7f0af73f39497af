import type { ServerContext } from '@/functions/core/context';
import { insertCustomer, insertShop, insertTirePrices } from './insert-records';

export async function seedSampleData(context: ServerContext): Promise<void> {
  const { shop } = await insertShop(context, {}, { email: 'owner@example.com' });
  await insertTirePrices(context, shop.id, [{}]);
  await insertCustomer(context, { email: 'driver@example.com' });
}

export function describeSampleData(): string {
  return '  Try     ZIP 78704, plate LUG2254 (TX), driver@example.com, owner@example.com';
}
