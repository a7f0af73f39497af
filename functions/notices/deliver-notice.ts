import type { Profile } from '@/domain/account/profile';
import type { NoticeChannel } from '@/domain/notices/delivery';
import { isNoticeCurrent, type Notice } from '@/domain/notices/notice';
import type { ServerContext } from '../core/context';
import { composeNotice } from './compose-notice';

/** Sends `notice` by `channel`, unless the reader has switched that off or has left the shop. */
export async function deliverNotice(
  { mail, sms, appUrl }: ServerContext,
  profile: Profile,
  notice: Notice,
  channel: NoticeChannel,
): Promise<void> {
  if (!profile.noticeChannels[channel] || !isNoticeCurrent(notice, profile.shopId)) return;
  const { subject, mailText, smsText } = composeNotice(notice, profile.locale, appUrl);
  if (channel === 'email' && profile.email) {
    await mail.sendMail({ to: profile.email, subject, text: mailText });
  }
  if (channel === 'sms' && profile.phone) await sms?.sendSms({ to: profile.phone, text: smsText });
}
