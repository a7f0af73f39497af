import type { QuestionId } from '../assistant/questions';
import type { AssistantSummary } from '../assistant/summary';
import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import type { ZipArea } from '../geo/distance';
import type { InstallPlace } from '../shops/shop';
import type { VehicleDetails } from '../vehicles/vehicle';
import type { WorkKind } from './categories';

export type RequestStatus = 'open' | 'quoted' | 'accepted' | 'cancelled' | 'expired';

export interface RequestedTire {
  /** Canonical where the size is searchable; otherwise as the customer typed it. */
  tireSize: string;
  quantity: number;
}

/** A reply to a follow-up in the customer's own words. */
export interface TypedAnswer {
  questionId: QuestionId;
  text: string;
}

/** What the customer needs done, and where. */
export interface RequestWork extends AssistantSummary {
  summary: string;
  /** Everything that the customer typed or dictated to the assistant. */
  transcript: string;
  typedAnswers: TypedAnswer[];
  /** One entry for each size; empty unless `category` is `tire_replacement`. */
  tires: RequestedTire[];
  zip: string;
  installPlace: InstallPlace;
}

export interface SentQuote {
  shopId: string;
  priceCents: number;
  slotStart: Instant;
}

/** Only the customer reads a request. Each shop reads its own masked copy, a Lead. */
export interface Request extends RequestWork {
  id: string;
  customerId: string;
  customerName: string;
  /** The customer's saved streets, which are masked in whatever they type. */
  customerStreets: string[];
  /** Null for a car that is not in the Garage. */
  vehicleId: string | null;
  /** A copy, so that the request outlives the Garage entry. An unknown `tireSize` is empty. */
  vehicle: VehicleDetails;
  kind: WorkKind;
  area: ZipArea;
  photoUrls: string[];
  targetShopId: string | null;
  status: RequestStatus;
  /** The recipients, nearest first. The first `deliveredCount` of them have their lead. */
  shopIds: string[];
  deliveredCount: number;
  /** True until every recipient has its lead and its notice. */
  isFanOutPending: boolean;
  passedShopIds: string[];
  /** Mirrors the quotes whose status is `sent`. */
  sentQuotes: SentQuote[];
  jobId: string | null;
  createdAt: Instant;
  /** Later than `createdAt` once an expired request is sent again. */
  sentAt: Instant;
  expiresAt: Instant;
  firstQuotedAt: Instant | null;
  closedAt: Instant | null;
  /** When a quote or the request next lapses; null once closed. */
  nextLapseAt: Instant | null;
}

export const REQUESTS_PATH: CollectionPath<Request> = 'requests';

export function getRequestPath(requestId: string): string {
  return `${REQUESTS_PATH}/${requestId}`;
}
