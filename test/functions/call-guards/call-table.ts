import {
  ADMIN_RECORD_CASES,
  ADMIN_SHOP_CASES,
  MEMBER_RECORD_CASES,
  MEMBER_SHOP_CASES,
} from './shop-cases';
import {
  CUSTOMER_RECORD_CASES,
  HAND_IN_CASES,
  PUBLIC_CASES,
  SHARED_RECORD_CASES,
  SIGNED_IN_CASES,
} from './user-cases';

const FORBIDDEN = 'common.errors.forbidden';
const NOT_FOUND = 'common.errors.notFound';

// The error that each of a scenario's people must get.
const SIGNED_OUT = { signedOut: 'common.errors.signedOut' };
const NON_PARTIES = {
  ...SIGNED_OUT,
  otherCustomer: NOT_FOUND,
  otherShopAdmin: NOT_FOUND,
  removedMember: NOT_FOUND,
};
const NON_MEMBERS = {
  ...SIGNED_OUT,
  customer: FORBIDDEN,
  otherCustomer: FORBIDDEN,
  removedMember: FORBIDDEN,
};
const NON_ADMINS = { ...NON_MEMBERS, fitter: FORBIDDEN, demotedAdmin: FORBIDDEN };

const GROUPS = [
  { cases: PUBLIC_CASES, caller: 'signedOut', refusals: {} },
  { cases: SIGNED_IN_CASES, caller: 'otherCustomer', refusals: SIGNED_OUT },
  {
    cases: CUSTOMER_RECORD_CASES,
    caller: 'customer',
    refusals: { ...NON_PARTIES, admin: NOT_FOUND },
  },
  { cases: SHARED_RECORD_CASES, caller: 'customer', refusals: NON_PARTIES },
  { cases: HAND_IN_CASES, caller: 'fitter', refusals: { ...NON_PARTIES, customer: NOT_FOUND } },
  {
    cases: MEMBER_RECORD_CASES,
    caller: 'fitter',
    refusals: { ...NON_MEMBERS, otherShopAdmin: NOT_FOUND },
  },
  { cases: MEMBER_SHOP_CASES, caller: 'fitter', refusals: NON_MEMBERS, isScopedByToken: true },
  {
    cases: ADMIN_RECORD_CASES,
    caller: 'admin',
    refusals: { ...NON_ADMINS, otherShopAdmin: NOT_FOUND },
  },
  { cases: ADMIN_SHOP_CASES, caller: 'admin', refusals: NON_ADMINS, isScopedByToken: true },
];

/** Every server call, with its rightful caller, a valid input, and who must be refused. */
export const CALL_TABLE = GROUPS.flatMap(({ cases, ...group }) =>
  Object.entries(cases).map(([name, prepareInput]) => ({ ...group, name, prepareInput })),
);
