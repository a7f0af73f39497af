import { expect, test } from 'vitest';
import { buildProfile, buildShop } from '@/dev/sample-data/build-records';
import { runOperatorCommand } from '@/scripts/operator/commands';
import { createTestServer } from '../support/server';

test('a shop stored by 0.1.0 keeps its fields and is found after the migration', async () => {
  const server = createTestServer();
  const { coverageIndex, ...storedShop } = buildShop();
  await server.context.db.doc(`shops/${storedShop.id}`).set(storedShop);

  await runOperatorCommand(() => server.context, ['migrate']);

  expect(await server.readCollection('shops')).toEqual([{ ...storedShop, coverageIndex }]);
  const { providers } = await server.call(buildProfile(), 'findProviders', { zip: '78745' });
  expect(providers).toMatchObject([{ id: storedShop.id }]);
});
