import { randomUUID } from 'node:crypto';
import { callAs } from '@/dev/call-as';
import { listInboxMessages } from '@/dev/functions/inbox';
import { createDevContext } from '@/dev/functions/services';

/** Monday 2027-02-01, 9:00 in Austin. */
export const TEST_START_TIME = Date.UTC(2027, 1, 1, 15);

/** Runs the server's handlers in this process, against the Firestore and Auth emulators. */
export function wrapServerContext(context) {
  return {
    context,
    /** `user` is a profile, whose role and shopId become the claims, or null for signed out. */
    call: (user, name, input = {}) => callAs(context, user, name, input),
    readDocument: async (path) => (await context.db.doc(path).get()).data(),
    readCollection: async (path) =>
      (await context.db.collection(path).get()).docs.map((document) => document.data()),
    readInbox: (address) => listInboxMessages(context.db, address),
    readLatestCode: async (address) => {
      const [message] = await listInboxMessages(context.db, address);
      return message?.text.match(/\d{6}/)?.[0];
    },
  };
}

/** Creates a server with its own empty project, where no trigger fires, and a clock that tests set. */
export function createTestServer(serviceOverrides = {}) {
  const clock = { now: TEST_START_TIME };
  const context = createDevContext(`demo-${randomUUID().slice(0, 13)}`, () => clock.now);
  return { ...wrapServerContext({ ...context, ...serviceOverrides }), clock };
}
