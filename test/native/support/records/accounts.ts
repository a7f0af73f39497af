import {
  buildProfile,
  buildShop,
  buildTirePrice,
  buildVehicle,
} from '@/dev/sample-data/build-records';
import { getSampleRuleTerms, listSampleServices } from '@/dev/sample-data/catalog';

/** A Wednesday, 10:00 at the shop. */
export const NOW = Date.parse('2027-01-13T10:00-06:00');

export const shop = buildShop({ id: 'shop', rating: 4.5, ratingCount: 12 });
export const vehicle = buildVehicle({ id: 'vehicle' });

export const customer = buildProfile({
  id: 'customer',
  phone: '+15125550142',
  defaultVehicleId: vehicle.id,
  addresses: { home: { street: '4500 Manchaca Rd', zip: '78745' }, work: null },
});
export const admin = buildProfile({ id: 'admin', role: 'admin', shopId: 'shop', name: 'Ada Kim' });
export const fitter = buildProfile({
  id: 'fitter',
  role: 'fitter',
  shopId: 'shop',
  name: 'Sam Ortiz',
});
export const fitterWithoutShop = buildProfile({ id: 'fitter-without-shop', role: 'fitter' });
export const unnamedCustomer = buildProfile({ id: 'unnamed-customer', name: '' });

export const tirePrices = [
  buildTirePrice({ id: 'price' }),
  buildTirePrice({
    id: 'other-price',
    brand: 'Hankook',
    model: 'Kinergy XP',
    stock: 5,
    reserved: 4,
  }),
];
export const servicePages = listSampleServices(0).map((page) => ({ ...page, shopId: shop.id }));
export const rule = {
  ...getSampleRuleTerms(servicePages[0]),
  id: 'rule',
  shopId: shop.id,
  enabled: false,
};
