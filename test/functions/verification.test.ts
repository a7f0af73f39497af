import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { insertShop } from '@/dev/sample-data/insert-records';
import { runOperatorCommand } from '@/scripts/operator/commands';
import { createTestServer } from '../support/server';

const server = createTestServer();
const { context } = server;
const runOperator = (...values) => runOperatorCommand(() => context, values);

async function submitVerificationPhotos({ shop, admin }) {
  const verificationPath = `shops/${shop.id}/office/verification`;
  const photo = { id: '0', uploaderId: admin.id, uploadId: 'upload', base64: btoa('license') };
  for (const name of ['photos', 'thumbnails'])
    await context.db.doc(`${verificationPath}/${name}/0`).set(photo);
  await server.call(admin, 'submitVerification');
  const { submissionId } = await server.readDocument(verificationPath);
  return { shop, admin, submissionId, verificationPath };
}

function updateDetails({ shop, admin }, changes) {
  return server.call(admin, 'updateShopDetails', {
    ...shop.location,
    name: shop.name,
    businessId: '00-1234567',
    ...changes,
  });
}

test('a submission needs a photo', async () => {
  const { admin } = await insertShop(context);
  await expect(server.call(admin, 'submitVerification')).rejects.toThrow(
    'office.errors.papersMissing',
  );
});

test('a shop is listed for the operator until it is decided', async () => {
  const { shop, submissionId } = await submitVerificationPhotos(await insertShop(context));
  const entry = expect.objectContaining({ shopId: shop.id, name: shop.name });
  expect(await runOperator('list')).toContainEqual(entry);
  await runOperator('approve', shop.id, submissionId);
  expect(await runOperator('list')).not.toContainEqual(entry);
});

test('show saves the papers as files', async () => {
  const { shop } = await submitVerificationPhotos(await insertShop(context));
  const [filePath] = (await runOperator('show', shop.id)).verification.paperFiles;
  onTestFinished(() => rm(path.dirname(filePath), { recursive: true }));
  expect(await readFile(filePath, 'utf8')).toBe('license');
});

test('a refusal reaches the admin with its reason', async () => {
  const { shop, admin, submissionId, verificationPath } = await submitVerificationPhotos(
    await insertShop(context),
  );
  await runOperator('refuse', shop.id, submissionId, 'The license has expired.');
  expect(await server.readDocument(verificationPath)).toMatchObject({
    status: 'refused',
    refusalReason: 'The license has expired.',
  });
  expect(await server.readCollection(`profiles/${admin.id}/notices`)).toHaveLength(1);
});

test.each([
  [{ name: 'Other Name' }, false],
  [{ businessId: '99-9999999' }, false],
  [{ street: '9 New St' }, true],
])('after the change %j, verified is %s', async (changes, expected) => {
  const submission = await submitVerificationPhotos(await insertShop(context));
  await runOperator('approve', submission.shop.id, submission.submissionId);
  await updateDetails(submission, changes);
  expect((await server.readDocument(`shops/${submission.shop.id}`)).verified).toBe(expected);
});

test('an approval does not apply to a name that the operator has not seen', async () => {
  const submission = await submitVerificationPhotos(await insertShop(context));
  await updateDetails(submission, { name: 'Other Name' });
  await submitVerificationPhotos(submission);
  await expect(runOperator('approve', submission.shop.id, submission.submissionId)).rejects.toThrow(
    'not the current submission',
  );
});

test('a withdrawal deletes the papers', async () => {
  const { admin, verificationPath } = await submitVerificationPhotos(await insertShop(context));
  await server.call(admin, 'withdrawVerification');
  expect(await server.readCollection(`${verificationPath}/photos`)).toEqual([]);
});

test.each([
  ['suspend', true],
  ['reinstate', false],
])('%s sets suspended to %s', async (command, suspended) => {
  const { shop } = await insertShop(context, { suspended: !suspended });
  await runOperator(command, shop.id);
  expect(await server.readDocument(`shops/${shop.id}`)).toMatchObject({ suspended });
});

test('reports come newest first', async () => {
  for (const at of [1, 2])
    await context.db.doc(`reports/report-${at}`).set({ id: `report-${at}`, at });
  expect(await runOperator('reports')).toMatchObject([{ id: 'report-2' }, { id: 'report-1' }]);
});

test('a command with a missing value prints the usage', async () => {
  await expect(runOperator('approve', 'shop')).rejects.toThrow('approve SHOP_ID SUBMISSION_ID');
});
