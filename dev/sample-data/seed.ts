import { randomUUID } from 'node:crypto';
import type { Profile } from '@/domain/account/profile';
import {
  addLocalDays,
  getInstant,
  getLocalDate,
  getWeekdayIndex,
} from '@/domain/common/local-date';
import type { Instant } from '@/domain/common/time';
import type { ServerContext } from '@/functions/core/context';
import { callAs } from '../call-as';
import { insertCustomer, insertFitter, insertVehicle } from './insert-records';
import { SAMPLE_PLATES } from './plates';
import { seedCustomers, type SampleCustomer } from './seed-customers';
import { bookSampleJob, completeSampleJob, startSampleDrive } from './seed-jobs';
import { seedShops, type SampleShop } from './seed-shops';

/** The fitter whose van `npm run dev` moves on the live map. */
export const SIMULATED_FITTER_ID = 'simulated-fitter';

const ACCOUNTS = {
  driver: 'driver@example.com',
  fitter: 'fitter@example.com',
  owner: 'owner@example.com',
};
const TIME_ZONE = 'America/Chicago';
const WORK = ['tires', 'brake-pads', 'oil-change', 'tires', 'battery', 'flat-repair'];
const SAMPLE_REVIEWS = [
  { rating: 5, text: 'Sample review: on time, and the price matched the booking.' },
  { rating: 4, text: 'Sample review: good work, and it took a little longer than planned.' },
  { rating: 5, text: '' },
];
const PROBLEMS = [
  'The front brakes squeal when I slow down.',
  'The A/C blows warm air at stop lights.',
  'Check engine light is on with code P0420.',
];

function pickItem<T>(items: T[], index: number): T {
  return items[index % items.length] as T;
}

function getSlotStart(context: ServerContext, dayOffset: number, hour: number): Instant {
  return getInstant(
    addLocalDays(getLocalDate(context.getNow(), TIME_ZONE), dayOffset),
    hour * 60,
    TIME_ZONE,
  );
}

/** Completes and reviews one job on each of the last `dayCount` days on which the shop is open. */
async function seedHistory(
  context: ServerContext,
  sample: SampleShop,
  customers: SampleCustomer[],
  fitters: Profile[],
  dayCount: number,
): Promise<void> {
  for (let day = dayCount; day > 0; day -= 1) {
    const slotStart = getSlotStart(context, -day, 11);
    if (!sample.shop.hours[getWeekdayIndex(getLocalDate(slotStart, TIME_ZONE))]) continue;
    const index = day + sample.shop.name.length;
    const customer = pickItem(customers, index);
    const quickWork = sample.shop.kinds.includes('tire') ? 'rotation' : 'oil-change';
    const work = fitters.length > 1 ? pickItem(WORK, index) : quickWork;
    const job = await bookSampleJob(context, {
      ...sample,
      ...customer,
      work,
      slotStart,
      fitter: pickItem(fitters, index),
      isPaidByCard: index % 3 > 0,
    });
    await completeSampleJob(context, job);
    await callAs(context, customer.customer, 'submitReview', {
      jobId: job.id,
      ...pickItem(SAMPLE_REVIEWS, index),
    });
  }
}

async function seedSchedule(
  context: ServerContext,
  sample: SampleShop,
  customers: SampleCustomer[],
  fitter: Profile,
  simulatedFitter: Profile,
): Promise<void> {
  const schedule: [dayOffset: number, hour: number, fitter: Profile | null][] = [
    [0, 9, fitter],
    [0, 12, fitter],
    [0, 15, fitter],
    [0, 13, simulatedFitter],
    [0, 17, null],
    [1, 10, fitter],
  ];
  for (const [index, [dayOffset, hour, assignee]] of schedule.entries()) {
    const job = await bookSampleJob(context, {
      ...sample,
      ...pickItem(customers, index),
      work: pickItem(WORK, index),
      slotStart: getSlotStart(context, dayOffset, hour),
      fitter: assignee,
      isPaidByCard: index % 2 === 1,
    });
    if (assignee === simulatedFitter) await startSampleDrive(context, job);
  }
}

async function seedRequests(context: ServerContext, customers: SampleCustomer[]): Promise<void> {
  for (const [index, transcript] of PROBLEMS.entries()) {
    const { customer, vehicle } = pickItem(customers, index);
    const turn = await callAs(context, customer, 'getAssistantTurn', {
      transcript,
      answers: {},
      chosenCategory: null,
      language: 'en',
    });
    await callAs(context, customer, 'createRequest', {
      ...turn.summary,
      requestId: randomUUID(),
      summary: transcript,
      transcript,
      zip: customer.addresses.home?.zip ?? '',
      installPlace: 'home',
      targetShopId: null,
      tires: [],
      vehicleId: vehicle.id,
      unsavedVehicle: null,
    });
  }
}

/** Fills an empty database with an invented market around Austin, Texas. */
export async function seedSampleData(context: ServerContext): Promise<void> {
  const shops = await seedShops(context, ACCOUNTS.owner);
  const mainShop = pickItem(shops, 0);
  const fitter = await insertFitter(context, mainShop.shop.id, { email: ACCOUNTS.fitter });
  const simulatedFitter = await insertFitter(context, mainShop.shop.id, {
    id: SIMULATED_FITTER_ID,
    name: 'Jo Whitfield',
  });
  const { customer: driver } = await insertCustomer(context, {
    email: ACCOUNTS.driver,
    phone: '+15125550142',
  });
  await insertVehicle(context, {
    ownerId: driver.id,
    plate: 'SPORT34',
    ...SAMPLE_PLATES['TX:SPORT34'],
  });
  const customers = await seedCustomers(context);

  await seedHistory(context, mainShop, customers, [fitter, simulatedFitter], 10);
  for (const sample of shops.slice(1, -3))
    await seedHistory(context, sample, customers, [sample.admin], 2);
  await seedSchedule(context, mainShop, customers, fitter, simulatedFitter);
  await seedRequests(context, customers);
}

export function describeSampleData(): string {
  return [
    '  Try     ZIP 78704, plate RAV4417 in TX',
    `  Sign in ${ACCOUNTS.driver} (Customer), ${ACCOUNTS.fitter} or ${ACCOUNTS.owner} (Fitter)`,
  ].join('\n');
}
