import type { Transporter } from 'nodemailer';
import type { MailSender } from './senders';

export function createSmtpSender(transport: Transporter, from: string): MailSender {
  return {
    sendMail: async (message) => {
      await transport.sendMail({ ...message, from });
    },
  };
}
