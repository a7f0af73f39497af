import { createDevProcessor } from '@/dev/payments/dev-processor';
import { insertRule, sendQuote, sendRequest } from '../../support/requests';
import {
  completeWithCash,
  createInvite,
  FREE_SLOT,
  offerExtraWork,
  removeFitter,
  WORK_TERMS,
  writeDocument,
} from './fixtures';

function getPriceRow({ price: { id, shopId, reserved, ...row } }) {
  return row;
}

/** Calls by any member, on a record of their shop. */
export const MEMBER_RECORD_CASES = {
  sendQuote: async ({ server, customer }) => ({
    ...WORK_TERMS,
    requestId: await sendRequest(server, customer),
    slotStart: FREE_SLOT,
    note: 'Front pads',
  }),
  withdrawQuote: async ({ server, customer, admin }) => {
    const requestId = await sendRequest(server, customer);
    await sendQuote(server, admin, requestId);
    return { requestId };
  },
  passLead: async ({ server, customer }) => ({ requestId: await sendRequest(server, customer) }),
  offerExtraWork: ({ jobId }) => ({
    ...WORK_TERMS,
    jobId,
    quoteId: 'quote',
    title: 'Valve',
    description: 'It leaks.',
    photoIds: ['0'],
  }),
  withdrawExtraWork: offerExtraWork,
  startTapPayment: ({ jobId }) => ({ jobId }),
  confirmTapPayment: async ({ server, fitter, jobId }) => {
    const { readerToken } = await server.call(fitter, 'startTapPayment', { jobId });
    const { db, getNow } = server.context;
    await createDevProcessor(db, getNow).presentCard(readerToken, 'approved');
    return { jobId };
  },
  createPayLink: ({ jobId }) => ({ jobId, key: 'key', method: 'link' }),
};

/** Calls by any member, which act on the caller's own shop whatever their input. */
export const MEMBER_SHOP_CASES = { leaveShop: () => ({}) };

/** Calls by an admin, on a record of their shop. */
export const ADMIN_RECORD_CASES = {
  moveShopBooking: ({ jobId }) => ({ jobId, slotStart: FREE_SLOT }),
  cancelShopBooking: ({ jobId }) => ({ jobId, reason: 'The van broke down.' }),
  assignJob: ({ jobId }) => ({ jobId, fitterId: null }),
  refundPayment: async (scenario) => {
    await completeWithCash(scenario);
    return { jobId: scenario.jobId, key: 'key', amountCents: 100, reason: 'Late' };
  },
  replyToReview: async (scenario) => {
    const { server, customer, jobId } = scenario;
    await completeWithCash(scenario);
    await server.call(customer, 'submitReview', { jobId, rating: 5, text: '' });
    return { jobId, text: 'Thanks' };
  },
  testRule: async ({ server, shopId }) => ({
    ruleId: (await insertRule(server.context, shopId, { isTested: false })).id,
    text: 'The brakes squeal.',
    zip: '78745',
    installPlace: 'shop',
    language: 'en',
  }),
  enableRule: async ({ server, shopId }) => ({
    ruleId: (await insertRule(server.context, shopId, { enabled: false })).id,
  }),
  withdrawInvite: async (scenario) => {
    await createInvite(scenario);
    const [invite] = await scenario.server.readCollection('invites');
    return { inviteId: invite.id };
  },
  setMemberRole: ({ fitter }) => ({ uid: fitter.id, role: 'admin' }),
  removeMember: ({ fitter }) => ({ uid: fitter.id }),
};

/** Calls by an admin, which act on the caller's own shop whatever their input. */
export const ADMIN_SHOP_CASES = {
  blockTime: () => ({
    blockId: 'block',
    resource: 'bay',
    slotStart: FREE_SLOT,
    durationMin: 60,
    note: 'Walk-in',
  }),
  unblockTime: async ({ server, admin }) => {
    const block = ADMIN_SHOP_CASES.blockTime();
    await server.call(admin, 'blockTime', block);
    return { blockId: block.blockId };
  },
  clearConflictNote: async (scenario) => {
    await writeDocument(scenario, `shops/${scenario.shopId}/office/conflicts/conflictNotes/note`);
    return { noteId: 'note' };
  },
  createInvite: () => ({ idempotencyKey: 'key' }),
  listInvites: () => ({}),
  exportTakings: () => ({ from: '2027-02-01', to: '2027-02-28' }),
  saveTirePrice: (scenario) => ({ ...getPriceRow(scenario), id: scenario.price.id, stock: 1 }),
  deleteTirePrice: ({ price }) => ({ id: price.id, tireSize: price.tireSize }),
  importTirePrices: (scenario) => ({ rows: [{ ...getPriceRow(scenario), stock: 1 }] }),
  saveImportChoices: () => ({
    layoutKey: 'layout',
    choices: { markupPercent: 20, extraBrands: ['Acme'] },
  }),
  updateShopDetails: () => ({
    name: 'New Name',
    businessId: '12-3',
    street: '1 Main St',
    zip: '78704',
  }),
  closeShop: async (scenario) => {
    await completeWithCash(scenario);
    await removeFitter(scenario);
    return {};
  },
  submitVerification: async (scenario) => {
    await writeDocument(scenario, `shops/${scenario.shopId}/office/verification/thumbnails/0`);
    return {};
  },
  withdrawVerification: (scenario) => ADMIN_SHOP_CASES.submitVerification(scenario),
};
