// One instance of the functions, as a child process that serves requests over its IPC channel.
// The Functions emulator would start a worker for each parallel call, and cannot be killed alone.
import { Query, Transaction } from 'firebase-admin/firestore';
import { createDevContext } from '@/dev/functions/services';
import { callAs } from '@/dev/call-as';
import { foldJobEdits } from '@/functions/jobs/fold-job-edits';
import { receiveEvent } from '@/functions/payments/engine/reconcile';
import { getPaymentServices } from '@/functions/payments/payment-services';
import { openPayLink } from '@/functions/payments/web/open-pay-link';
import { runSweep } from '@/functions/sweep';

const ENTRY_POINTS = {
  callAs,
  foldJobEdits,
  openPayLink,
  runSweep,
  receiveEvent: (context, event) => receiveEvent(getPaymentServices(context), event),
};

let now = 0;
let isCrashing = false;
let openTransactionCount = 0;
const context = createDevContext(process.argv[2], () => now);

function killIfUnlocked() {
  if (isCrashing && openTransactionCount === 0) process.kill(process.pid, 'SIGKILL');
}

/**
 * The emulator locks a whole collection for a query in a transaction, which 200 drivers never get
 * past. This locks only the query's results. Firestore locks those too, so it is at least as strict.
 */
function narrowQueryLocks(transaction) {
  const get = Transaction.prototype.get.bind(transaction);
  transaction.get = async (target) => {
    if (!(target instanceof Query)) return get(target);
    const references = (await target.get()).docs.map(({ ref }) => ref);
    const docs = references.length > 0 ? await transaction.getAll(...references) : [];
    return { docs: docs.filter(({ exists }) => exists) };
  };
  return transaction;
}

// Firestore rolls back a killed client's transactions only after a timeout. To save that wait, a
// crash rolls them back itself. No handler runs past its transaction, and none replies.
const runTransaction = context.db.runTransaction.bind(context.db);
const suspendForever = () => new Promise(() => {});
context.db.runTransaction = async (update, options) => {
  if (isCrashing) await suspendForever();
  openTransactionCount += 1;
  try {
    return await runTransaction(async (transaction) => {
      const result = isCrashing ? null : await update(narrowQueryLocks(transaction));
      if (isCrashing) throw new Error('The instance crashed.');
      return result;
    }, options);
  } finally {
    openTransactionCount -= 1;
    killIfUnlocked();
    if (isCrashing) await suspendForever();
  }
};

async function serveRequest({ id, entryPoint, args }) {
  const reply = await ENTRY_POINTS[entryPoint](context, ...args).then(
    (output) => ({ output }),
    ({ name, code, stack }) => ({ error: { name, code, stack } }),
  );
  if (!isCrashing) process.send({ id, ...reply });
}

process.on('message', (message) => {
  if (message === 'crash') {
    isCrashing = true;
    killIfUnlocked();
  } else {
    now = message.now;
    void serveRequest(message);
  }
});
process.on('disconnect', () => process.exit());
