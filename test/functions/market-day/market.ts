import {
  insertFitter,
  insertShop,
  insertTirePrices,
  insertUser,
  insertVehicle,
} from '@/dev/sample-data/insert-records';
import { insertRule } from '../../support/requests';

export const ZIP = '78745';
export const TIRE_SIZE = '225/45R17';
/** Low enough that popular tires sell out. */
export const INITIAL_STOCK = 6;

async function insertMarketShop(context, index) {
  const { shop, admin } = await insertShop(context, {
    name: `Shop ${index}`,
    bayCount: 1 + (index % 2),
    calloutCents: 2500 + 100 * index,
    payOnDayAllowed: index % 4 !== 3,
    // Every slot is then far enough off to be moved or cancelled.
    closedDates: [new Date(context.getNow()).toISOString().slice(0, 10)],
  });
  const fitter = await insertFitter(context, shop.id);
  await insertTirePrices(context, shop.id, [
    { model: 'Touring', unitPrice: 8999 + 37 * index, stock: INITIAL_STOCK },
    { model: 'Sport', unitPrice: 14_999 + 53 * index, stock: INITIAL_STOCK },
  ]);
  if (index % 3 === 0) await insertRule(context, shop.id, { basePriceCents: 19_900 + index });
  return { ...shop, admin, fitter };
}

/** Each driver's `secrets` are unique, so that a search of any document shows whose they are. */
async function insertDriver(context, index) {
  const number = String(index).padStart(4, '0');
  const secrets = {
    surname: `Surname${number}`,
    phone: `512555${number}`,
    email: `driver${number}@example.com`,
    plate: `PLT${number}`,
    street: `${number} Private Lane`,
  };
  const profile = await insertUser(context, {
    name: `Dana ${secrets.surname}`,
    phone: `+1${secrets.phone}`,
    email: secrets.email,
    defaultVehicleId: 'car',
  });
  await insertVehicle(context, { id: 'car', ownerId: profile.id, plate: secrets.plate });
  return { ...profile, secrets: Object.values(secrets), street: secrets.street };
}

export async function insertMarket(context, { shopCount, driverCount }) {
  const insertMany = (length, insert) =>
    Promise.all(Array.from({ length }, (_, index) => insert(context, index)));
  return {
    shops: await insertMany(shopCount, insertMarketShop),
    drivers: await insertMany(driverCount, insertDriver),
  };
}
