import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Instant } from '@/domain/common/time';
import type { Member } from '@/domain/members/member';
import type { MailSender, SmsSender } from '../messaging/senders';
import type { PaymentGateway } from '../payments/gateway';
import type { PlateTable } from '../vehicles/look-up-plate';

/** What an entry point hands in. A null service is one that the operator has not added. */
export interface ServerServices {
  /** The web app's address, without a trailing slash, for links in messages. */
  appUrl: string;
  /** The `web` function's public address, without a trailing slash, for pay links. */
  publicUrl: string;
  /** The key that sign-in codes, invite codes and rate-limit subjects are hashed with. */
  hashSecret: string;
  mail: MailSender;
  sms: SmsSender | null;
  gateway: PaymentGateway | null;
  plateTable: PlateTable;
}

export interface ServerContext extends ServerServices {
  db: Firestore;
  auth: Auth;
  getNow: () => Instant;
}

export interface PublicContext extends ServerContext {
  ipAddress: string;
}

export interface UserContext extends PublicContext {
  uid: string;
}

export interface MemberContext extends UserContext {
  shopId: string;
  member: Member;
}

export type ServiceFactory = (db: Firestore) => ServerServices;

export function createServerContext(app: App, createServices: ServiceFactory): ServerContext {
  const db = getFirestore(app);
  return { ...createServices(db), db, auth: getAuth(app), getNow: Date.now };
}
