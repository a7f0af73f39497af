import escapeHtml from 'escape-html';
import type { Firestore } from 'firebase-admin/firestore';
import type { CollectionPath } from '@/domain/common/collections';
import { runQuery } from '@/functions/core/database';
import type { MailMessage, MailSender, SmsMessage, SmsSender } from '@/functions/messaging/senders';

type InboxMessage = SmsMessage & Partial<MailMessage> & { sentAt: number };

const INBOX_PATH: CollectionPath<InboxMessage> = 'devInbox';
const MAX_LISTED_MESSAGES = 200;

/** Stands in for both senders: it stores each message and prints it. */
export function createInboxSender(
  db: Firestore,
  printLine: (line: string) => void,
): MailSender & SmsSender {
  async function storeMessage(message: MailMessage | SmsMessage): Promise<void> {
    await db.collection(INBOX_PATH).add({ ...message, sentAt: Date.now() });
    printLine(`[inbox] ${message.to}: ${message.text.split('\n')[0]}`);
  }
  return { sendMail: storeMessage, sendSms: storeMessage };
}

/** Returns the latest messages, newest first, to one address or to all. */
export function listInboxMessages(db: Firestore, to?: string): Promise<InboxMessage[]> {
  return runQuery(db, {
    path: INBOX_PATH,
    where: to ? [['to', '==', to]] : [],
    orderBy: [['sentAt', 'desc']],
    limit: MAX_LISTED_MESSAGES,
  });
}

export function renderInboxPage(messages: InboxMessage[]): string {
  const articles = messages.map(
    ({ to, subject = 'Text message', text, sentAt }) =>
      `<article><h2>${escapeHtml(subject)}</h2><small>To ${escapeHtml(to)}, ${new Date(sentAt).toLocaleString()}</small><p>${escapeHtml(text)}</p></article>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="refresh" content="5">
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="dark"><title>Lugline dev inbox</title>
<style>body{font:15px system-ui;max-width:40rem;margin:auto;padding:1rem}article{border-top:1px solid gray}h2{font-size:1rem;margin-bottom:0}p{white-space:pre-wrap}</style>
<h1>Dev inbox</h1>${articles.join('') || '<p>No messages yet.</p>'}</html>`;
}
