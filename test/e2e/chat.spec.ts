import {
  bookRequest,
  insertJobChat,
  insertMessages,
  insertRequestChat,
  sendMessage,
} from '../support/chat';
import { fillField, findText, openTab, pressButton } from './support/actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const TABLET_VIEWPORT = { width: 1024, height: 768 };

async function sendTypedMessage(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEmpty();
}

function findMessage(page, text) {
  return page.getByRole('log').getByText(text, { exact: true });
}

test('a driver and a shop chat live, masked until the quote is accepted', async ({
  openApp,
  server,
}) => {
  const chat = await insertRequestChat(server);
  const shopPage = await openApp(chat.admin, { viewport: TABLET_VIEWPORT });
  const driverPage = await openApp(chat.customer, { path: `/chat/${chat.threadId}` });

  await sendTypedMessage(driverPage, 'Call me on 512-555-0199');
  await openTab(shopPage, 'Messages, new: 1');
  await expectNoAxeViolations(shopPage);
  await pressButton(shopPage, /^Dana .*Call me on •••/);
  await expect(findMessage(driverPage, 'Read')).toBeVisible();
  await sendTypedMessage(shopPage, 'Is it 225/45R17?');
  await expect(findMessage(driverPage, 'Is it 225/45R17?')).toBeVisible();
  await expectNoAxeViolations(driverPage);

  await bookRequest(server, chat);
  await expect(findText(driverPage, /stay hidden/)).toBeHidden();
  await sendTypedMessage(driverPage, 'Now call 512-555-0199');
  await expect(findMessage(shopPage, 'Now call 512-555-0199')).toBeVisible();
  await expect(findMessage(driverPage, 'Read')).toBeVisible();
  await expect(shopPage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('messages written offline wait, then arrive once each and in order', async ({
  openApp,
  server,
}) => {
  const { admin, customer, threadId } = await insertJobChat(server);
  const driverPage = await openApp(customer, { path: `/chat/${threadId}` });
  await expect(findText(driverPage, 'No messages yet')).toBeVisible();
  const shopPage = await openApp(admin, { path: `/chat/${threadId}` });
  await expect(findText(shopPage, 'No messages yet')).toBeVisible();

  await shopPage.context().setOffline(true);
  await sendTypedMessage(shopPage, 'Update 1');
  await sendTypedMessage(shopPage, 'Update 2');
  await expect(findMessage(shopPage, 'Waiting to send')).toHaveCount(2);

  await shopPage.context().setOffline(false);
  await expect(findMessage(shopPage, 'Read')).toBeVisible();
  await expect(findMessage(driverPage, /^Update/)).toHaveText(['Update 1', 'Update 2']);
});

test('a long chat opens at its end and pages back without mounting every message', async ({
  openApp,
  server,
}) => {
  const chat = await insertJobChat(server);
  await insertMessages(server, chat, 2000);
  const page = await openApp(chat.customer, { path: `/chat/${chat.threadId}` });
  await expect(findMessage(page, 'Message 2000')).toBeInViewport();

  await findMessage(page, 'Message 2000').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await findMessage(page, /^Message 18\d\d$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
  expect(await findMessage(page, /^Message/).count()).toBeLessThan(50);

  await sendTypedMessage(page, 'Back at the end');
  await expect(findMessage(page, 'Back at the end')).toBeInViewport();
});

test('a banner covers no control and opens its screen', async ({ openApp, server }) => {
  const { admin, customer, threadId } = await insertRequestChat(server);
  const page = await openApp(admin);
  await expect(page.getByRole('tab', { name: 'Leads, new: 1' })).toBeVisible();

  await sendMessage(server, customer, threadId, 'Can you come today?');
  const banner = page.getByRole('link', { name: /^Message from Dana/ });
  const bannerBox = await banner.boundingBox();
  const topControlBox = await page.getByRole('button', { name: 'Account' }).boundingBox();
  expect(topControlBox.y).toBeGreaterThanOrEqual(bannerBox.y + bannerBox.height);
  await banner.click();
  await expect(findMessage(page, 'Can you come today?')).toBeVisible();
});

test('a notice opens its lead, which clears its badges', async ({ openApp, server }) => {
  const { admin } = await insertRequestChat(server);
  const page = await openApp(admin);
  await pressButton(page, 'Notifications, new: 1');
  await expect(findText(page, 'New lead: Brakes')).toBeVisible();
  await expectNoAxeViolations(page);
  await pressButton(page, /^New lead: Brakes/);
  await expect(findText(page, 'The brakes squeal.')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Leads', exact: true })).toBeVisible();
});

test('a driver reports and blocks a shop, whose message waits until the unblock', async ({
  openApp,
  server,
}) => {
  const { admin, customer, threadId } = await insertJobChat(server);
  await sendMessage(server, admin, threadId, 'Buy now');
  const driverPage = await openApp(customer);
  const shopPage = await openApp(admin, { path: `/chat/${threadId}` });

  await pressButton(driverPage, 'Messages, new: 1');
  await pressButton(driverPage, /Buy now/);
  await pressButton(driverPage, 'Report or block');
  await pressButton(driverPage, /^Report Lugline/);
  await driverPage.getByRole('radio', { name: 'Spam' }).click();
  await pressButton(driverPage, 'Send report');
  await expect(findText(driverPage, /^Report sent/)).toBeVisible();
  expect(await server.readCollection('reports')).toMatchObject([{ reason: 'spam' }]);

  await pressButton(driverPage, 'Report or block');
  await pressButton(driverPage, /^Block This stops/);
  await pressButton(driverPage, 'Block');
  await expect(findText(driverPage, /^You blocked Barton Tread Works/)).toBeVisible();
  await sendTypedMessage(shopPage, 'Sorry');
  await expect(findText(shopPage, /one of you blocked the other/)).toBeVisible();

  await driverPage.goto('/account/blocked');
  await pressButton(driverPage, 'Unblock Barton Tread Works');
  await expect(findText(driverPage, "You haven't blocked anyone")).toBeVisible();
  await expectNoAxeViolations(driverPage);
  await pressButton(shopPage, 'Try again');
  await expect(findMessage(shopPage, 'Sent')).toBeVisible();
});
