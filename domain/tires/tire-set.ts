import { z } from 'zod';
import type { PriceLine } from '../bookings/job-booking';
import { getAvailableStock, type TirePrice } from './tire-price';
import { tireSizeSchema } from './tire-size';

/** A pickup with dual rear wheels takes six. */
export const MAX_TIRE_QUANTITY = 6;
const SETUP_DURATION_MIN = 20;
const DURATION_PER_TIRE_MIN = 10;

export const tireNeedSchema = z.object({
  tireSize: tireSizeSchema,
  quantity: z.number().int().min(1).max(MAX_TIRE_QUANTITY),
});
export type TireNeed = z.output<typeof tireNeedSchema>;

export type OfferedTire = Omit<TirePrice, 'id' | 'shopId' | 'stock' | 'reserved'> & {
  priceId: string;
  quantity: number;
};

/** One size, or a front and a rear size that differ. */
export function createTireSetSchema<Tire extends z.ZodType<TireNeed>>(
  tireSchema: Tire,
): z.ZodArray<Tire> {
  return z
    .array(tireSchema)
    .min(1)
    .max(2)
    .refine(([front, rear]) => front?.tireSize !== rear?.tireSize);
}

export function createOfferedTire(price: TirePrice, quantity: number): OfferedTire {
  const { id, shopId, stock, reserved, ...description } = price;
  return { ...description, priceId: id, quantity };
}

export function getTireName({ brand, model }: Pick<TirePrice, 'brand' | 'model'>): string {
  return `${brand} ${model}`.trim();
}

function getProductKey(tire: OfferedTire): string {
  return `${getTireName(tire).toLowerCase().replace(/\s/g, '')} ${tire.runFlat}`;
}

/** Lists the sets that `prices` can fill from stock. Front and rear are always the same product. */
export function listTireSets(prices: TirePrice[], needs: TireNeed[]): OfferedTire[][] {
  const [frontTires = [], rearTires] = needs.map(({ tireSize, quantity }) =>
    prices
      .filter((price) => price.tireSize === tireSize && getAvailableStock(price) >= quantity)
      .map((price) => createOfferedTire(price, quantity)),
  );
  if (!rearTires) return frontTires.map((tire) => [tire]);
  const rearKeys = rearTires.map(getProductKey);
  return frontTires.flatMap((front) => {
    const frontKey = getProductKey(front);
    return rearTires
      .filter((_, index) => rearKeys[index] === frontKey)
      .map((rear) => [front, rear]);
  });
}

/** The tires and their fitting. `addCallout` completes the installed price. */
export function createTireLines(tires: OfferedTire[]): PriceLine[] {
  return tires.flatMap((tire): PriceLine[] => [
    {
      kind: 'tire',
      label: `${getTireName(tire)} ${tire.tireSize}`,
      quantity: tire.quantity,
      unitCents: tire.unitPrice,
    },
    { kind: 'fitting', label: '', quantity: tire.quantity, unitCents: tire.fittingFee },
  ]);
}

export function countTires(tires: TireNeed[]): number {
  return tires.reduce((count, { quantity }) => count + quantity, 0);
}

export function getFittingDurationMin(tires: TireNeed[]): number {
  return SETUP_DURATION_MIN + countTires(tires) * DURATION_PER_TIRE_MIN;
}
