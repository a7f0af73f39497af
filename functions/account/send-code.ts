import { formatPhone } from '@/domain/account/contact';
import { DomainError } from '@/domain/common/domain-error';
import { CODE_LIFETIME_MIN } from '@/domain/common/limits';
import type { PublicContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { logFailure } from '../core/log';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';
import { getTranslate } from '../i18n/translate';
import { issueCode } from './codes';

const CODES_PER_ADDRESS: RateLimit = {
  name: 'codesPerAddress',
  maxPerHour: 5,
  errorCode: 'account.errors.tooManyCodes',
};
const CODES_PER_CALLER: RateLimit = { name: 'codesPerCaller', maxPerHour: 60 };

export async function sendCode(
  context: PublicContext,
  { contact, language }: HandlerInput<'sendCode'>,
): Promise<HandlerOutput<'sendCode'>> {
  const { mail, sms } = context;
  if (contact.channel === 'phone' && !sms) throw new DomainError('account.errors.smsUnavailable');
  await consumeRateLimit(context, CODES_PER_CALLER, context.ipAddress);
  await consumeRateLimit(context, CODES_PER_ADDRESS, contact.address);

  const t = getTranslate(language);
  const code = await issueCode(context, contact);
  const message = {
    to: contact.address,
    text: t('account.codeText', { code, minutes: CODE_LIFETIME_MIN }),
  };
  try {
    if (contact.channel === 'phone') await sms?.sendSms(message);
    else await mail.sendMail({ ...message, subject: t('account.codeSubject') });
  } catch (error) {
    logFailure(`Code delivery by ${contact.channel}`, error);
    throw new DomainError('account.errors.codeNotSent');
  }
  const { channel, address } = contact;
  return { formattedAddress: channel === 'phone' ? formatPhone(address) : address };
}
