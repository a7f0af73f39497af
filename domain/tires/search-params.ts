import type { CallInput } from '../calls';
import type { InstallPlace } from '../shops/shop';
import type { TireOffer } from './tire-offer';
import type { TireNeed } from './tire-set';

/** The car that a search was made for: a saved one, a plate, or neither. */
type VehicleParams = {
  vehicleId?: string;
  plate?: string;
  plateRegion?: string;
  /** For display only. */
  vehicleTitle?: string;
};

/** A tire search as route parameters. All are strings, so that a web address restores the screen. */
export type SearchParams = VehicleParams & {
  tireSize: string;
  quantity: string;
  rearTireSize?: string;
  rearQuantity?: string;
  zip: string;
  installPlace: InstallPlace;
};

export type OfferParams = SearchParams & {
  shopId: string;
  priceId: string;
  rearPriceId?: string;
};

/** The server validates the result, so a malformed address gives its refusal. */
export function readTireNeeds(params: Partial<SearchParams>): TireNeed[] {
  const { tireSize = '', quantity, rearTireSize, rearQuantity } = params;
  const front = { tireSize, quantity: Number(quantity) || 0 };
  if (!rearTireSize) return [front];
  return [front, { tireSize: rearTireSize, quantity: Number(rearQuantity) || 0 }];
}

export function readChosenTires(params: Partial<OfferParams>): (TireNeed & { priceId: string })[] {
  const priceIds = [params.priceId, params.rearPriceId];
  return readTireNeeds(params).map((need, index) => ({ ...need, priceId: priceIds[index] ?? '' }));
}

export function readSearchInput(
  params: SearchParams & { shopId?: string },
): CallInput<'searchTires'> {
  const { zip, installPlace, shopId = null } = params;
  return { tires: readTireNeeds(params), zip, installPlace, shopId };
}

export function createOfferParams(params: SearchParams, { shop, tires }: TireOffer): OfferParams {
  const [priceId = '', rearPriceId] = tires.map((tire) => tire.priceId);
  return { ...params, shopId: shop.id, priceId, ...(rearPriceId && { rearPriceId }) };
}
