import { beforeAll, expect, test } from 'vitest';
import { seedSampleData } from '@/dev/sample-data/seed';
import { createTestServer } from '../support/server';

const server = createTestServer();

beforeAll(() => seedSampleData(server.context));

async function findProfile(email) {
  return (await server.readCollection('profiles')).find((profile) => profile.email === email);
}

test('the sample driver finds offers from several shops', async () => {
  const { offers } = await server.call(await findProfile('driver@example.com'), 'searchTires', {
    tires: [{ tireSize: '225/45R17', quantity: 4 }],
    zip: '78704',
    installPlace: 'home',
    shopId: null,
  });
  expect(new Set(offers.map((offer) => offer.shop.id)).size).toBeGreaterThan(4);
});

test('the sample fitter has four jobs to do', async () => {
  const fitter = await findProfile('fitter@example.com');
  const jobs = await server.readCollection('jobs');
  expect(jobs.filter((job) => job.fitterId === fitter.id && job.status === 'booked')).toHaveLength(
    4,
  );
});
