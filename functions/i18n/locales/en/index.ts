import account from './account.json';
import notices from './notices.json';
import payments from './payments.json';

export const en = { account, notices, payments };
