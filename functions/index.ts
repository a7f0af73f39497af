import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createTransport } from 'nodemailer';
import { parseServerConfig } from './core/config';
import { createFunctions } from './create-functions';
import { createSmtpSender } from './messaging/smtp-sender';
import plateTable from './vehicles/plate-table.json';

setGlobalOptions({ secrets: ['SMTP_URL', 'HASH_SECRET'], memory: '512MiB' });

export const { api, onJobEdit, sweep, web } = createFunctions(() => {
  const config = parseServerConfig(process.env);
  return {
    appUrl: config.APP_URL,
    publicUrl: config.PUBLIC_URL,
    hashSecret: config.HASH_SECRET,
    mail: createSmtpSender(createTransport(config.SMTP_URL), config.MAIL_FROM),
    sms: null,
    gateway: null,
    plateTable,
  };
}).functions;
