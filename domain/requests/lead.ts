import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import type { VehicleDescription } from '../vehicles/vehicle';
import type { Quote } from './quote';
import type { RequestWork } from './request';

/** `lost` means that the customer accepted another shop's quote. */
export type LeadStatus = 'open' | 'quoted' | 'passed' | 'won' | 'lost' | 'cancelled' | 'expired';

/** A shop's copy of a request. Its free text is masked, and it holds no contact, plate or street. */
export interface Lead extends RequestWork {
  /** Equal to the request's ID. */
  id: string;
  shopId: string;
  status: LeadStatus;
  customerFirstName: string;
  vehicle: VehicleDescription;
  town: string;
  distanceKm: number;
  photoUrls: string[];
  /** True where the customer picked this shop. */
  isDirect: boolean;
  /** A copy of this shop's own quote. */
  quote: Quote | null;
  /** Set once won. */
  jobId: string | null;
  receivedAt: Instant;
}

/** The lists that a shop's leads are divided into. */
export const LEAD_STATUSES_BY_STAGE = {
  new: ['open'],
  quoted: ['quoted'],
  closed: ['passed', 'won', 'lost', 'cancelled', 'expired'],
} as const satisfies Record<string, LeadStatus[]>;
export type LeadStage = keyof typeof LEAD_STATUSES_BY_STAGE;

export function getLeadsPath(shopId: string): CollectionPath<Lead> {
  return `shops/${shopId}/leads`;
}

/** A shop that passed can still change its mind while the request is live. */
export function canQuoteLead({ status }: Lead): boolean {
  return status === 'open' || status === 'quoted' || status === 'passed';
}

/** Mirrors `hasLiveLead` in firestore.rules. */
export function canReadPhotos({ status }: Lead): boolean {
  return status === 'open' || status === 'quoted' || status === 'won';
}
