import { expect, test } from 'vitest';
import {
  buildProfile,
  buildShop,
  buildTirePrice,
  buildVehicle,
} from '@/dev/sample-data/build-records';
import { createOfferedTire } from '../tires/tire-set';
import { createTireWork } from './bookable-work';
import { createCheckoutSchema, getCheckoutDefaults, pickSlot } from './checkout-form';

const work = createTireWork(buildShop(), [createOfferedTire(buildTirePrice(), 4)]);
const home = { street: '4500 Manchaca Rd', zip: '78745' };
const profile = buildProfile({ addresses: { home, work: null } });
const vehicles = [
  buildVehicle({ id: 'truck', tireSize: '265/70R17' }),
  buildVehicle({ id: 'golf' }),
];

function getDefaults(params) {
  const search = { installPlace: 'home', zip: home.zip, tireSize: '225/45R17', ...params };
  return getCheckoutDefaults({ work }, search, profile, vehicles);
}

test('the saved address is filled in', () => {
  expect(getDefaults({})).toMatchObject(home);
});

test('a search in another ZIP does not get the saved street', () => {
  expect(getDefaults({ zip: '78704' })).toMatchObject({ street: '', zip: '78704' });
});

test('a search by size picks the saved car of that size', () => {
  expect(getDefaults({}).vehicleId).toBe('golf');
});

test('a search by another plate does not pick a saved car of the same size', () => {
  expect(getDefaults({ plate: 'OTHER1', plateRegion: 'TX' }).vehicleId).toBeNull();
});

test('a ZIP outside the coverage is an error on its field', () => {
  const { error } = createCheckoutSchema(work).safeParse({ ...getDefaults({}), zip: '78664' });
  expect(error.issues).toMatchObject([{ path: ['zip'], message: 'booking.errors.zipNotCovered' }]);
});

test('a preferred slot that has gone gives way to the next one, not the earliest', () => {
  expect(pickSlot([{ slotStarts: [1, 2] }, { slotStarts: [4, 5] }], 3)).toBe(4);
});
