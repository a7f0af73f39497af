import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildProfile } from '@/dev/sample-data/build-records';
import { insertFitter, insertJob, insertShop, insertUser } from '@/dev/sample-data/insert-records';
import { formatInviteCode, INVITE_LIFETIME_MS } from '@/domain/members/invite';
import { createTestServer } from '../support/server';

const server = createTestServer();
const { context } = server;

async function createInviteCode(admin, idempotencyKey = randomUUID()) {
  return (await server.call(admin, 'createInvite', { idempotencyKey })).code;
}

async function joinAsNewUser(code) {
  return server.call(await insertUser(context), 'joinShop', { code });
}

async function insertTeam(role = 'fitter') {
  const { shop, admin } = await insertShop(context);
  return { shop, owner: admin, member: await insertFitter(context, shop.id, { role }) };
}

describe('invites', () => {
  test('a typed code makes a customer a fitter, even when sent twice', async () => {
    const { shop, admin } = await insertShop(context);
    const user = await insertUser(context);
    const code = formatInviteCode(await createInviteCode(admin)).toLowerCase();
    await server.call(user, 'joinShop', { code });
    expect(await server.call(user, 'joinShop', { code })).toEqual({ shopName: shop.name });
    expect((await context.auth.getUser(user.id)).customClaims).toEqual({
      role: 'fitter',
      shopId: shop.id,
    });
  });

  test('a retry returns the same code', async () => {
    const { admin } = await insertShop(context);
    expect(await createInviteCode(admin, 'key')).toBe(await createInviteCode(admin, 'key'));
  });

  test('the code is not stored', async () => {
    const code = await createInviteCode((await insertShop(context)).admin);
    expect(JSON.stringify(await server.readCollection('invites'))).not.toContain(code);
  });

  test('a used code admits nobody else', async () => {
    const code = await createInviteCode((await insertShop(context)).admin);
    await joinAsNewUser(code);
    await expect(joinAsNewUser(code)).rejects.toThrow('office.errors.inviteInvalid');
  });

  test('a code expires', async () => {
    const code = await createInviteCode((await insertShop(context)).admin);
    server.clock.now += INVITE_LIFETIME_MS;
    await expect(joinAsNewUser(code)).rejects.toThrow('office.errors.inviteInvalid');
  });

  test('only its own shop can withdraw a code', async () => {
    const [{ admin }, other] = await Promise.all([insertShop(context), insertShop(context)]);
    const code = await createInviteCode(admin);
    const [{ id: inviteId }] = (await server.call(admin, 'listInvites')).invites;
    await expect(server.call(other.admin, 'withdrawInvite', { inviteId })).rejects.toThrow(
      'common.errors.notFound',
    );
    await server.call(admin, 'withdrawInvite', { inviteId });
    await expect(joinAsNewUser(code)).rejects.toThrow('office.errors.inviteInvalid');
  });

  test('after ten guesses in an hour even a right code is refused', async () => {
    const code = await createInviteCode((await insertShop(context)).admin);
    const user = await insertUser(context);
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await expect(server.call(user, 'joinShop', { code: `AAAAAAA${attempt}` })).rejects.toThrow(
        'office.errors.inviteInvalid',
      );
    }
    await expect(server.call(user, 'joinShop', { code })).rejects.toThrow(
      'common.errors.rateLimited',
    );
  });

  test('a removed admin cannot return with a code that they made', async () => {
    const { owner, member } = await insertTeam('admin');
    const code = await createInviteCode(member);
    await server.call(owner, 'removeMember', { uid: member.id });
    await expect(server.call(member, 'joinShop', { code })).rejects.toThrow(
      'office.errors.inviteInvalid',
    );
  });
});

describe('removal', () => {
  test("a removed fitter's next call is refused although their claims still name the shop", async () => {
    const { owner, member } = await insertTeam();
    await server.call(owner, 'removeMember', { uid: member.id });
    await expect(server.call(member, 'leaveShop')).rejects.toThrow('common.errors.forbidden');
  });

  test('unassigns active jobs and leaves completed ones, even when repeated', async () => {
    const { shop, owner, member } = await insertTeam();
    const parties = { shop, customer: buildProfile(), fitter: member };
    const activeJob = await insertJob(context, parties, { status: 'paused' });
    const completedJob = await insertJob(context, parties, { status: 'completed' });
    await server.call(owner, 'removeMember', { uid: member.id });
    await server.call(owner, 'removeMember', { uid: member.id });
    expect(await server.readDocument(`jobs/${activeJob.id}`)).toMatchObject({
      fitterId: null,
      fitterName: '',
    });
    expect(await server.readDocument(`jobs/${completedJob.id}`)).toMatchObject({
      fitterId: member.id,
    });
  });

  test.each([
    ['removeMember', {}],
    ['setMemberRole', { role: 'admin' }],
  ])("%s does not reach another shop's member", async (name, input) => {
    const [{ member }, other] = await Promise.all([insertTeam(), insertShop(context)]);
    await expect(server.call(other.admin, name, { uid: member.id, ...input })).rejects.toThrow(
      'common.errors.notFound',
    );
  });
});

describe('admins', () => {
  test('a promotion reaches the claims', async () => {
    const { owner, member } = await insertTeam();
    await server.call(owner, 'setMemberRole', { uid: member.id, role: 'admin' });
    expect((await context.auth.getUser(member.id)).customClaims.role).toBe('admin');
  });

  test('a demoted admin loses admin calls at once', async () => {
    const { owner, member } = await insertTeam('admin');
    await server.call(owner, 'setMemberRole', { uid: member.id, role: 'fitter' });
    await expect(server.call(member, 'listInvites')).rejects.toThrow('common.errors.forbidden');
  });

  test.each(['leaveShop', 'removeMember', 'setMemberRole'])(
    'the last admin cannot step down by %s',
    async (name) => {
      const { owner } = await insertTeam();
      await expect(server.call(owner, name, { uid: owner.id, role: 'fitter' })).rejects.toThrow(
        'office.errors.lastAdmin',
      );
    },
  );

  test('another admin cannot remove the owner', async () => {
    const { owner, member } = await insertTeam('admin');
    await expect(server.call(member, 'removeMember', { uid: owner.id })).rejects.toThrow(
      'office.errors.ownerProtected',
    );
  });

  test('an owner who leaves passes the shop to another admin', async () => {
    const { shop, owner, member } = await insertTeam('admin');
    await server.call(owner, 'leaveShop');
    expect((await server.readDocument(`shops/${shop.id}`)).ownerId).toBe(member.id);
  });
});
