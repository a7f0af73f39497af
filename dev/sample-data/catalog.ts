import type { RuleTerms } from '@/domain/auto-quotes/rule';
import { convertMilesToKm } from '@/domain/geo/distance';
import type { PriceListRow } from '@/domain/price-list/price-list-row';
import type { ServicePage } from '@/domain/providers/service-page';
import type { TirePrice } from '@/domain/tires/tire-price';
import { ANY_SIZE_PATTERN } from '@/domain/tires/size-pattern';
import { splitTireSize } from '@/domain/tires/tire-size';

const COMMON_SIZES =
  `175/65R15 185/65R15 195/65R15 205/55R16 205/60R16 205/65R16 215/55R16 215/60R16
  215/65R16 225/60R16 215/45R17 215/50R17 215/55R17 225/45R17 225/50R17 225/55R17 225/60R17
  225/65R17 235/55R17 235/65R17 245/65R17 265/70R17 225/40R18 225/45R18 225/55R18 225/60R18
  235/45R18 235/60R18 245/40R18 245/60R18 265/60R18 265/65R18 275/65R18 225/40R19 235/40R19
  235/55R19 255/35R19 255/45R19 245/50R20 275/55R20 275/60R20 LT245/75R16 LT265/70R17`.split(/\s+/);

/** The prices are invented, for a 205-wide tire on a 16-inch rim. */
const TIRE_MODELS: [
  brand: string,
  model: string,
  season: TirePrice['season'],
  speedRating: string,
  dollars: number,
][] = [
  ['Michelin', 'CrossClimate2', 'all_weather', 'V', 178],
  ['Continental', 'TrueContact Tour', 'all_season', 'H', 142],
  ['Goodyear', 'Assurance MaxLife', 'all_season', 'H', 136],
  ['Bridgestone', 'DriveGuard Plus', 'all_season', 'V', 184],
  ['Hankook', 'Kinergy XP', 'all_season', 'V', 112],
  ['Falken', 'Azenis FK510', 'summer', 'Y', 128],
  ['General', 'AltiMAX RT45', 'all_season', 'T', 99],
];

const SERVICES: Omit<ServicePage, 'shopId'>[] = [
  {
    id: 'flat-repair',
    title: 'Flat tire repair',
    category: 'flat_repair',
    included: ['Inspection of the inside of the tire', 'Patch and plug', 'Rebalance'],
    durationMin: 30,
    guaranteeMonths: 12,
    priceCents: 3900,
  },
  {
    id: 'rotation',
    title: 'Rotate and balance',
    category: 'wheel_service',
    included: ['Four wheels rotated and balanced', 'Pressures set'],
    durationMin: 45,
    guaranteeMonths: 3,
    priceCents: 6900,
  },
  {
    id: 'oil-change',
    title: 'Full synthetic oil change',
    category: 'oil_maintenance',
    included: ['Up to 5 quarts of oil', 'New filter', 'Fluids topped up'],
    durationMin: 45,
    guaranteeMonths: 6,
    priceCents: 8900,
  },
  {
    id: 'inspection',
    title: 'Pre-purchase inspection',
    category: 'inspection',
    included: ['Road test', 'Fault code scan', 'Report with photos'],
    durationMin: 60,
    guaranteeMonths: 0,
    priceCents: 14_900,
  },
  {
    id: 'brake-pads',
    title: 'Brake pads, one axle',
    category: 'brakes',
    included: ['Ceramic pads', 'New hardware', 'Rotors measured'],
    durationMin: 90,
    guaranteeMonths: 24,
    priceCents: 21_900,
  },
  {
    id: 'battery',
    title: 'New battery',
    category: 'battery_starting',
    included: ['Charging system test', 'Battery installed', 'Old battery recycled'],
    durationMin: 30,
    guaranteeMonths: 36,
    priceCents: 19_900,
  },
];

/** Gives each shop its own price level, in whole dollars. */
function getShopPriceCents(baseCents: number, shopIndex: number): number {
  return Math.round((baseCents * (0.92 + ((shopIndex * 5) % 12) * 0.02)) / 100) * 100;
}

/** Each shop stocks about five of the seven models in each size. */
export function listSampleTirePrices(shopIndex: number): PriceListRow[] {
  return COMMON_SIZES.flatMap((tireSize, sizeIndex) => {
    const { width, rim } = splitTireSize(tireSize);
    const stockedModels = TIRE_MODELS.filter(
      (_, modelIndex) => (modelIndex + sizeIndex + shopIndex) % 7 < 5,
    );
    return stockedModels.map(([brand, model, season, speedRating, dollars], modelIndex) => ({
      tireSize,
      brand,
      model,
      season,
      speedRating,
      loadIndex: String(Math.round(width * 0.43)),
      runFlat: model.startsWith('DriveGuard'),
      unitPrice: getShopPriceCents(dollars * 100 * (width / 205) * (rim / 16), shopIndex),
      fittingFee: getShopPriceCents(2400, shopIndex),
      stock: 2 + ((sizeIndex * 7 + modelIndex * 5 + shopIndex * 3) % 23),
    }));
  });
}

export function listSampleServices(shopIndex: number): Omit<ServicePage, 'shopId'>[] {
  return SERVICES.map((service) => ({
    ...service,
    priceCents: getShopPriceCents(service.priceCents, shopIndex),
  }));
}

export function getSampleRuleTerms({
  category,
  title,
  priceCents,
  durationMin,
  guaranteeMonths,
}: Omit<ServicePage, 'shopId'>): RuleTerms {
  return {
    category,
    sizePattern: ANY_SIZE_PATTERN,
    zips: [],
    note: title,
    basePriceCents: priceCents,
    perKmCents: 150 / convertMilesToKm(1),
    maxKm: convertMilesToKm(25),
    durationMin,
    guaranteeMonths,
  };
}
