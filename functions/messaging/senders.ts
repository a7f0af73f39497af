export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

/** `sendMail` resolves once the message is accepted for delivery, and rejects otherwise. */
export interface MailSender {
  sendMail: (message: MailMessage) => Promise<void>;
}

export interface SmsMessage {
  /** An E.164 number. */
  to: string;
  text: string;
}

/** `sendSms` resolves once the message is accepted for delivery, and rejects otherwise. */
export interface SmsSender {
  sendSms: (message: SmsMessage) => Promise<void>;
}
