import {
  getFunctionUrl,
  getLocalPorts,
  LOCAL_PROJECT_ID,
  LOOPBACK_HOST,
} from '@/dev/local-project';
import { insertFitter, insertShop, insertUser } from '@/dev/sample-data/insert-records';
import { fillField, findText, pressButton, signUp } from './support/actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { decodeQrCode } from './support/qr-code';
import { createUserTokens } from './support/session-state';

/** For a member it passes authorization and fails only on the unknown lead. */
const MEMBER_CALL = { name: 'passLead', input: { requestId: 'unknown' } };

/** Makes a member's read, write and call with `idToken`, and returns how each was answered. */
async function sendMemberRequests(request, member, idToken) {
  const headers = { authorization: `Bearer ${idToken}` };
  const shopUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${LOCAL_PROJECT_ID}/databases/(default)/documents/shops/${member.shopId}`;
  const apiUrl = getFunctionUrl(
    LOOPBACK_HOST,
    getLocalPorts(Number(process.env.LUGLINE_PORT)),
    'api',
  );
  const read = await request.get(`${shopUrl}/members`, { headers });
  const write = await request.delete(`${shopUrl}/positions/${member.id}`, { headers });
  const call = await request.post(apiUrl, { headers, data: { data: MEMBER_CALL } });
  return { read: read.status(), write: write.status(), call: (await call.json()).error.message };
}

test("a new fitter follows an invite's QR code, signs up and joins", async ({
  openApp,
  server,
}) => {
  const { admin } = await insertShop(server.context);
  const office = await openApp(admin, { path: '/shop/team' });
  await pressButton(office, 'Invite a fitter');
  const link = await decodeQrCode(office);
  await expectNoAxeViolations(office);
  await pressButton(office, 'Close');
  await expect(findText(office, 'Open invites')).toBeVisible();

  const fitter = await openApp(null, { path: link });
  await signUp(fitter, server, { mode: 'Fitter', address: 'kim@example.com', name: 'Kim Park' });
  await pressButton(fitter, 'Join shop');
  await expect(fitter).toHaveURL(/today/);
  await expect(findText(office, 'Kim Park')).toBeVisible();
  await expect(findText(office, 'Open invites')).toBeHidden();
  await expectNoAxeViolations(office);
});

test('a fitter joins by typing the code, after a wrong one', async ({ openApp, server }) => {
  const { admin } = await insertShop(server.context);
  const { code } = await server.call(admin, 'createInvite', { idempotencyKey: 'key' });
  const page = await openApp(await insertUser(server.context, { role: 'fitter' }));
  await pressButton(page, /^Join a shop/);
  await fillField(page, 'Invite code', 'AAAA-AAAA');
  await pressButton(page, 'Join shop');
  await expect(findText(page, /wrong, used or expired/)).toBeVisible();
  await expectNoAxeViolations(page);
  await fillField(page, 'Invite code', code.toLowerCase());
  await pressButton(page, 'Join shop');
  await expect(page).toHaveURL(/today/);
});

test("a removed fitter's next read, write and call are refused while their token is still valid", async ({
  openApp,
  server,
  request,
}) => {
  const { shop, admin } = await insertShop(server.context);
  const fitter = await insertFitter(server.context, shop.id);
  const { idToken } = await createUserTokens(server.context, fitter.id);
  const phone = await openApp(fitter);
  await expect(phone.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect(await sendMemberRequests(request, fitter, idToken)).toEqual({
    read: 200,
    write: 200,
    call: 'common.errors.notFound',
  });

  const office = await openApp(admin, { path: '/shop/team' });
  await pressButton(office, 'Remove');
  await pressButton(office, 'Remove');
  await expect(findText(phone, 'Connect your shop')).toBeVisible();
  expect(await sendMemberRequests(request, fitter, idToken)).toEqual({
    read: 403,
    write: 403,
    call: 'common.errors.forbidden',
  });
});
