import { beforeEach, describe, expect, test } from 'vitest';
import { readProcessorPayments } from '@/dev/payments/processor-store';
import { buildTestCard } from '@/dev/payments/test-cards';
import { insertShop } from '@/dev/sample-data/insert-records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { prepareJobClosure } from '@/functions/bookings/job-closure';
import { createLinkedJob } from '@/functions/bookings/linked-job';
import { sendReminders } from '@/functions/bookings/send-reminders';
import { bookJob, insertMarket, readStock } from '../support/book-job';
import { createTestServer, TEST_START_TIME } from '../support/server';

const SLOT_START = TEST_START_TIME + 2 * DAY_MS;
const LATER_SLOT = SLOT_START + DAY_MS;

let server;
let market;
let jobId;

beforeEach(async () => {
  server = createTestServer();
  market = await insertMarket(server);
  ({ id: jobId } = await bookJob(server, market, { slotStart: SLOT_START }));
});

function readJob(id = jobId) {
  return server.readDocument(`jobs/${id}`);
}

function moveBooking(slotStart) {
  return server.call(market.customer, 'moveBooking', { jobId, slotStart });
}

function cancelBooking(id = jobId) {
  return server.call(market.customer, 'cancelBooking', { jobId: id, reason: '' });
}

async function listFreeStarts() {
  const { days } = await server.call(market.customer, 'listSlots', {
    ...(await readJob()),
    movedJobId: null,
  });
  return days.flatMap((day) => day.slotStarts);
}

async function addExtraWork() {
  const { context } = server;
  const job = await readJob();
  const work = {
    id: 'extra',
    title: 'Valve stem',
    description: '',
    priceCents: 1500,
    durationMin: 10,
    guaranteeMonths: 0,
    paymentMode: 'on_day',
  };
  return context.db.runTransaction((transaction) =>
    createLinkedJob(context, transaction, job, work),
  );
}

describe('moving', () => {
  test('frees the old slot and takes the new one', async () => {
    await moveBooking(LATER_SLOT);
    const freeStarts = await listFreeStarts();
    expect(freeStarts).toContain(SLOT_START);
    expect(freeStarts).not.toContain(LATER_SLOT);
  });

  test('keeps the agreed price after the shop has raised its callout', async () => {
    await server.context.db.doc(`shops/${market.shop.id}`).update({ calloutCents: 9900 });
    await moveBooking(LATER_SLOT);
    expect(await readJob()).toMatchObject({ slotStart: LATER_SLOT, agreedPriceCents: 73_500 });
  });

  test("can overlap the booking's own time", async () => {
    await moveBooking(SLOT_START + 30 * MINUTE_MS);
    expect((await readJob()).slotStart).toBe(SLOT_START + 30 * MINUTE_MS);
  });

  test('to a taken slot is refused and keeps the old one', async () => {
    await bookJob(server, market, { slotStart: LATER_SLOT });
    await expect(moveBooking(LATER_SLOT)).rejects.toThrow('booking.errors.slotTaken');
    expect(await listFreeStarts()).not.toContain(SLOT_START);
  });

  test('takes the extra work along', async () => {
    const extraJob = await addExtraWork();
    await moveBooking(LATER_SLOT);
    expect((await readJob(extraJob.id)).slotStart).toBe(LATER_SLOT);
  });

  test('inside two hours is left to the shop', async () => {
    server.clock.now = SLOT_START - HOUR_MS;
    await expect(moveBooking(LATER_SLOT)).rejects.toThrow('booking.errors.tooLate');
    await server.call(market.admin, 'moveShopBooking', { jobId, slotStart: LATER_SLOT });
    expect((await readJob()).slotStart).toBe(LATER_SLOT);
  });
});

describe('cancelling', () => {
  test('twice releases the slot, the tires and the card hold once', async () => {
    const cardJob = await bookJob(server, market, { slotStart: LATER_SLOT, card: buildTestCard() });
    await cancelBooking(cardJob.id);
    await cancelBooking(cardJob.id);
    expect(await listFreeStarts()).toContain(LATER_SLOT);
    expect(await readStock(server, market.price)).toEqual({ stock: 12, reserved: 4 });
    expect(await readProcessorPayments(server.context.db)).toMatchObject([{ state: 'released' }]);
  });

  test('cancels the extra work too, which frees the car', async () => {
    const extraJob = await addExtraWork();
    await cancelBooking();
    expect((await readJob(extraJob.id)).status).toBe('cancelled');
    expect(await server.readCollection(`profiles/${market.customer.id}/vehicles`)).toMatchObject([
      { activeJobIds: [] },
    ]);
  });

  test('inside two hours is left to the shop', async () => {
    server.clock.now = SLOT_START - HOUR_MS;
    await expect(cancelBooking()).rejects.toThrow('booking.errors.tooLate');
    await server.call(market.admin, 'cancelShopBooking', { jobId, reason: 'The van broke down.' });
    expect((await readJob()).cancellation).toMatchObject({
      by: 'shop',
      reason: 'The van broke down.',
    });
  });
});

test('another customer or shop can neither change nor read a booking', async () => {
  const { admin: unauthorizedUser } = await insertShop(server.context);
  const job = await readJob();
  const input = {
    ...job,
    jobId,
    movedJobId: jobId,
    slotStart: LATER_SLOT,
    reason: 'No',
    title: 'Tires',
  };
  for (const name of [
    'moveBooking',
    'moveShopBooking',
    'cancelBooking',
    'cancelShopBooking',
    'getCalendarFile',
    'listSlots',
  ]) {
    await expect(server.call(unauthorizedUser, name, input), name).rejects.toThrow(
      'common.errors.notFound',
    );
  }
  expect(await readJob()).toEqual(job);
});

test('completion takes the reserved tires off the shelf', async () => {
  const { context } = server;
  const job = await readJob();
  await context.db.runTransaction(async (transaction) => {
    const commitClosure = await prepareJobClosure(context, transaction, job, 'completed');
    commitClosure();
  });
  expect(await readStock(server, market.price)).toEqual({ stock: 8, reserved: 0 });
});

describe('the reminder', () => {
  async function countRemindersAt(now) {
    server.clock.now = now;
    await sendReminders(server.context);
    const notices = await server.readCollection(`profiles/${market.customer.id}/notices`);
    return notices.filter(({ kind }) => kind === 'reminder').length;
  }

  test('is sent once, 24 hours before the slot', async () => {
    expect(await countRemindersAt(SLOT_START - DAY_MS - 1)).toBe(0);
    expect(await countRemindersAt(SLOT_START - DAY_MS)).toBe(1);
    expect(await countRemindersAt(SLOT_START - HOUR_MS)).toBe(1);
  });

  test('follows a moved booking', async () => {
    await moveBooking(LATER_SLOT);
    expect(await countRemindersAt(SLOT_START - DAY_MS)).toBe(0);
    expect(await countRemindersAt(LATER_SLOT - DAY_MS)).toBe(1);
  });

  test('is not sent for a cancelled booking', async () => {
    await cancelBooking();
    expect(await countRemindersAt(SLOT_START - DAY_MS)).toBe(0);
  });
});

describe('the calendar file', () => {
  async function readCalendarLines(title) {
    const { text } = await server.call(market.customer, 'getCalendarFile', { jobId, title });
    return text.split(/[\r\n]+/);
  }

  test('holds the slot in UTC', async () => {
    expect(await readCalendarLines('New tires')).toEqual(
      expect.arrayContaining(['DTSTART:20270203T150000Z', 'DTEND:20270203T160000Z']),
    );
  });

  test('keeps a line break in a name from adding a property', async () => {
    expect(await readCalendarLines('Tires\rSTATUS:CANCELLED\r')).not.toContain('STATUS:CANCELLED');
  });
});
