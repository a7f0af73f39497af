import type { Profile } from '@/domain/account/profile';
import { getRulesPath } from '@/domain/auto-quotes/rule';
import { getServicePagesPath } from '@/domain/providers/service-page';
import { KIND_BY_CATEGORY, type WorkKind } from '@/domain/requests/categories';
import type { Shop } from '@/domain/shops/shop';
import type { ServerContext } from '@/functions/core/context';
import { getReference } from '@/functions/core/database';
import { findZipArea, listZipAreasWithin } from '@/functions/geo/zip-table';
import { callAs } from '../call-as';
import { getSampleRuleTerms, listSampleServices, listSampleTirePrices } from './catalog';
import { insertShop } from './insert-records';

export interface SampleShop {
  shop: Shop;
  admin: Profile;
}

const COVERAGE_RADIUS_KM = 26;
const ALL_KINDS: WorkKind[] = ['tire', 'service', 'repair'];

/** Invented businesses around Austin. The first is the one that the sample accounts work at. */
const SHOPS: [
  name: string,
  street: string,
  zip: string,
  bayCount: number,
  vanCount: number,
  kinds: WorkKind[],
][] = [
  ['Barton Tread Works', '2100 S Lamar Blvd', '78704', 2, 2, ALL_KINDS],
  ['Bat Bridge Mobile Tire', '900 E 5th St', '78702', 0, 2, ['tire']],
  ['Grackle Auto Care', '5200 Burnet Rd', '78756', 4, 0, ALL_KINDS],
  ['Onion Creek Wheel & Brake', '9300 S 1st St', '78748', 3, 1, ALL_KINDS],
  ['Moontower Mechanics', '4100 Airport Blvd', '78722', 0, 1, ['service', 'repair']],
  ['Limestone Tire Depot', '6800 W Highway 290', '78735', 5, 0, ['tire', 'service']],
  ['Lady Bird Van Service', '2300 E Riverside Dr', '78741', 0, 3, ALL_KINDS],
  ['Pecan Street Garage', '1200 W 6th St', '78703', 2, 0, ALL_KINDS],
  ['Balcones Driveway Tire', '8100 Mesa Dr', '78759', 0, 1, ['tire']],
  ['Walnut Creek Motor Works', '11500 N Lamar Blvd', '78753', 3, 1, ALL_KINDS],
  ['Buda Lug & Lube', '300 Main St', '78610', 2, 1, ['tire', 'service']],
  ['Chisholm Trail Tire Co.', '1400 N Mays St', '78664', 4, 1, ALL_KINDS],
];

async function seedServices(
  context: ServerContext,
  { shop, admin }: SampleShop,
  shopIndex: number,
): Promise<void> {
  const shopId = shop.id;
  const services = listSampleServices(shopIndex).filter(({ category }) =>
    shop.kinds.includes(KIND_BY_CATEGORY[category]),
  );
  for (const service of services) {
    const { id } = service;
    await getReference(context.db, getServicePagesPath(shopId), id).set({ ...service, shopId });
    // The sample accounts' shop quotes by hand, but for flats.
    if (shopIndex % 3 !== 0 || (shopIndex === 0 && id !== 'flat-repair')) continue;
    await getReference(context.db, getRulesPath(shopId), id).set({
      ...getSampleRuleTerms(service),
      id,
      shopId,
      enabled: false,
    });
    await callAs(context, admin, 'testRule', {
      ruleId: id,
      text: service.title,
      zip: shop.location.zip,
      installPlace: 'home',
      language: 'en',
    });
    await callAs(context, admin, 'enableRule', { ruleId: id });
  }
}

export function seedShops(context: ServerContext, firstOwnerEmail: string): Promise<SampleShop[]> {
  return Promise.all(
    SHOPS.map(async ([name, street, zip, bayCount, vanCount, kinds], index) => {
      const area = findZipArea(zip);
      if (!area) throw new Error(`Sample ZIP ${zip} is not in the ZIP table.`);
      const hours = Array.from({ length: 7 }, (_, weekday) =>
        weekday === 0 && index % 2 === 1
          ? null
          : { openMin: (7 + (index % 3)) * 60, closeMin: (19 - (index % 2)) * 60 },
      );
      const coverageZips = listZipAreasWithin(area, COVERAGE_RADIUS_KM).map(
        (covered) => covered.zip,
      );
      const sample = await insertShop(
        context,
        {
          name,
          location: { ...area, street },
          bayCount,
          vanCount,
          kinds,
          hours,
          coverageZips,
          verified: index % 4 !== 3,
          calloutCents: 2500 + (index % 4) * 500,
        },
        { email: index === 0 ? firstOwnerEmail : `owner${index + 1}@example.com` },
      );
      if (kinds.includes('tire')) {
        const rows = listSampleTirePrices(index);
        await callAs(context, sample.admin, 'importTirePrices', { rows });
      }
      await seedServices(context, sample, index);
      return sample;
    }),
  );
}
