import { beforeEach, describe, expect, test } from 'vitest';
import { insertFitter, insertShop, insertUser } from '@/dev/sample-data/insert-records';
import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { createTestServer } from '../support/server';

const EMAIL = 'pat@example.com';
let server;

beforeEach(() => {
  server = createTestServer();
});

async function requestCode(address = EMAIL) {
  await server.call(null, 'sendCode', { contact: address, language: 'en' });
  return server.readLatestCode(address);
}

async function signIn(code, { contact = EMAIL, mode = 'customer' } = {}) {
  const { token } = await server.call(null, 'signIn', { contact, code, mode, language: 'en' });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

function getOtherCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('signIn', () => {
  test('creates a profile with the chosen role', async () => {
    const uid = await signIn(await requestCode(), { mode: 'fitter' });
    expect(await server.readDocument(`profiles/${uid}`)).toMatchObject({
      role: 'fitter',
      email: EMAIL,
      shopId: null,
    });
  });

  test('finds the same account under another spelling of the number', async () => {
    const user = await insertUser(server.context, { phone: '+15125550142' });
    expect(await signIn(await requestCode('+15125550142'), { contact: '(512) 555-0142' })).toBe(
      user.id,
    );
  });

  test('sets the role and shop claims', async () => {
    const { shop, admin } = await insertShop(server.context, {}, { email: EMAIL });
    await server.context.auth.setCustomUserClaims(admin.id, null);
    await signIn(await requestCode());
    expect((await server.context.auth.getUser(admin.id)).customClaims).toEqual({
      role: 'admin',
      shopId: shop.id,
    });
  });

  test('rejects a wrong code', async () => {
    await expect(signIn(getOtherCode(await requestCode()))).rejects.toThrow(
      'account.errors.codeWrong',
    );
  });

  test('rejects a code after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.now += 10 * MINUTE_MS;
    await expect(signIn(code)).rejects.toThrow('account.errors.codeExpired');
  });

  test('rejects a used code', async () => {
    const code = await requestCode();
    await signIn(code);
    await expect(signIn(code)).rejects.toThrow('account.errors.codeExpired');
  });

  test('rejects the correct code after five wrong ones', async () => {
    const code = await requestCode();
    for (let attempt = 0; attempt < 5; attempt += 1)
      await signIn(getOtherCode(code)).catch(() => {});
    await expect(signIn(code)).rejects.toThrow('account.errors.codeExpired');
  });

  test('accepts the first code after a resend', async () => {
    const firstCode = await requestCode();
    await requestCode();
    await expect(signIn(firstCode)).resolves.toEqual(expect.any(String));
  });

  test('rejects a code that was sent to another address', async () => {
    await expect(signIn(await requestCode('lee@example.com'))).rejects.toThrow(
      'account.errors.codeExpired',
    );
  });
});

describe('sendCode', () => {
  test('stores neither the code nor the address', async () => {
    const code = await requestCode();
    const stored = JSON.stringify(await server.readCollection('signInCodes'));
    expect(stored).not.toMatch(new RegExp(`"${code}"|${EMAIL}`));
  });

  test('rejects a sixth code within an hour', async () => {
    for (let count = 0; count < 5; count += 1) await requestCode();
    await expect(requestCode()).rejects.toMatchObject({
      code: 'account.errors.tooManyCodes',
      params: { limit: 5 },
    });
  });

  test('sends again an hour after the limit', async () => {
    for (let count = 0; count < 5; count += 1) await requestCode();
    server.clock.now += HOUR_MS;
    expect(await requestCode()).toMatch(/^\d{6}$/);
  });

  test('limits one caller across addresses', async () => {
    for (let count = 0; count < 60; count += 1) {
      await server.call(null, 'sendCode', { contact: `user${count}@example.com`, language: 'en' });
    }
    await expect(requestCode()).rejects.toThrow('common.errors.rateLimited');
  });

  test('reports that there is no SMS sender', async () => {
    server = createTestServer({ sms: null });
    await expect(requestCode('+15125550142')).rejects.toThrow('account.errors.smsUnavailable');
  });

  test('reports a delivery failure', async () => {
    server = createTestServer({ mail: { sendMail: () => Promise.reject(new Error('SMTP 451')) } });
    await expect(requestCode()).rejects.toThrow('account.errors.codeNotSent');
  });
});

describe('setContact', () => {
  test('makes the new address sign in to the same account', async () => {
    const user = await insertUser(server.context);
    await server.call(user, 'setContact', { contact: EMAIL, code: await requestCode() });
    expect(await signIn(await requestCode())).toBe(user.id);
  });

  test('succeeds again when its reply was lost', async () => {
    const user = await insertUser(server.context);
    const input = { contact: EMAIL, code: await requestCode() };
    await server.call(user, 'setContact', input);
    await expect(server.call(user, 'setContact', input)).resolves.toEqual({});
  });

  test('detaches the replaced address', async () => {
    const user = await insertUser(server.context, { email: EMAIL });
    await server.call(user, 'setContact', {
      contact: 'new@example.com',
      code: await requestCode('new@example.com'),
    });
    expect(await signIn(await requestCode())).not.toBe(user.id);
  });

  test("rejects another account's address", async () => {
    await insertUser(server.context, { email: EMAIL });
    const user = await insertUser(server.context);
    await expect(
      server.call(user, 'setContact', { contact: EMAIL, code: await requestCode() }),
    ).rejects.toThrow('account.errors.contactInUse');
  });
});

test('syncAccount copies a new name to the membership', async () => {
  const fitter = await insertFitter(server.context, 'shop');
  await server.context.db.doc(`profiles/${fitter.id}`).update({ name: 'Sam Lee' });
  await server.call(fitter, 'syncAccount');
  expect((await server.readDocument(`shops/shop/members/${fitter.id}`)).name).toBe('Sam Lee');
});
