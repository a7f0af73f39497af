import type { Instant } from '../common/time';
import type { PaymentMode } from '../payments/job-payment';
import type { Shop, ShopSummary } from '../shops/shop';
import type { BookableWork } from './bookable-work';

/** Everything that checkout needs to price and place a booking. */
export interface BookingPreview {
  shop: ShopSummary;
  shopLocation: Shop['location'];
  work: BookableWork;
  paymentModes: PaymentMode[];
  /** `work.quotedSlot` while it is still free. */
  freeQuotedSlot: Instant | null;
}
