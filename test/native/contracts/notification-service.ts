import { describe, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

const UID = 'customer';
const NOTICE = { id: 'notice', kind: 'message', targetId: 'thread', isRead: false, at: 1 };
const NOTIFICATION = { title: 'New message', body: 'On my way', link: '/chat/thread' };

/**
 * The tests that every NotificationService must pass. `createHarness` returns the `service`,
 * `sendNotice(uid, notice)` as the server would, `isShown(title)` and `tapNotification(title)`.
 */
export function describeNotificationServiceContract(name, createHarness) {
  function subscribeUser(harness = createHarness()) {
    const listener = { onReceive: jest.fn(), onOpen: jest.fn() };
    return { ...harness, listener, unsubscribe: harness.service.subscribe(UID, listener) };
  }

  describe(`NotificationService contract: ${name}`, () => {
    test('reports a new notice once', async () => {
      const { sendNotice, listener } = subscribeUser();
      await sendNotice(UID, NOTICE);
      expect(listener.onReceive.mock.calls).toEqual([[NOTICE]]);
    });

    test('reports a notice that replaces one with the same ID', async () => {
      const { sendNotice, listener } = subscribeUser();
      await sendNotice(UID, NOTICE);
      await sendNotice(UID, { ...NOTICE, at: 2 });
      expect(listener.onReceive).toHaveBeenCalledTimes(2);
    });

    test('does not report a notice sent before the subscription', async () => {
      const harness = createHarness();
      await harness.sendNotice(UID, NOTICE);
      expect(subscribeUser(harness).listener.onReceive).not.toHaveBeenCalled();
    });

    test("does not report another user's notice", async () => {
      const { sendNotice, listener } = subscribeUser();
      await sendNotice('other-user', NOTICE);
      expect(listener.onReceive).not.toHaveBeenCalled();
    });

    test('reports nothing after unsubscribing', async () => {
      const { sendNotice, listener, unsubscribe } = subscribeUser();
      unsubscribe();
      await sendNotice(UID, NOTICE);
      expect(listener.onReceive).not.toHaveBeenCalled();
    });

    test("reports a tapped notification's link", async () => {
      const { service, listener, tapNotification } = subscribeUser();
      act(() => service.notify(NOTIFICATION));
      await tapNotification(NOTIFICATION.title);
      expect(listener.onOpen.mock.calls).toEqual([[NOTIFICATION.link]]);
    });

    test('removes its notification on unsubscribing', () => {
      const { service, isShown, unsubscribe } = subscribeUser();
      act(() => service.notify(NOTIFICATION));
      act(() => unsubscribe());
      expect(isShown(NOTIFICATION.title)).toBe(false);
    });
  });
}
