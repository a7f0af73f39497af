import type { PrivateDetails } from '../chat/find-private-details';
import { getMaskedFirstName, maskContacts } from '../chat/mask-contacts';
import type { Instant } from '../common/time';
import { getDrivingKm } from '../geo/distance';
import type { Shop } from '../shops/shop';
import type { VehicleDescription } from '../vehicles/vehicle';
import type { Lead } from './lead';
import type { Quote } from './quote';
import type { Request } from './request';

/** The fields of a lead that come from text which the customer typed. */
export type MaskedContent = Pick<
  Lead,
  'customerFirstName' | 'summary' | 'transcript' | 'typedAnswers' | 'tires' | 'vehicle'
>;

function maskVehicle({
  make,
  model,
  year,
  tireSize,
  rearTireSize,
}: VehicleDescription): VehicleDescription {
  // A phone number can be split across the two fields, so they are checked as one text.
  const name = `${make} ${model}`;
  const maskedName = maskContacts(name);
  return {
    ...(maskedName === name ? { make, model } : { make: maskedName.trim(), model: '' }),
    year,
    tireSize: maskContacts(tireSize),
    rearTireSize: rearTireSize && maskContacts(rearTireSize),
  };
}

export function getPrivateDetails({ vehicle, customerStreets }: Request): PrivateDetails {
  return { plate: vehicle.plate, streets: customerStreets };
}

/** Masking is the costly part of a lead, so a fan-out does it once for all shops. */
export function maskRequestContent(request: Request): MaskedContent {
  const details = getPrivateDetails(request);
  return {
    customerFirstName: getMaskedFirstName(request.customerName),
    summary: maskContacts(request.summary, details),
    transcript: maskContacts(request.transcript, details),
    typedAnswers: request.typedAnswers.map(({ questionId, text }) => ({
      questionId,
      text: maskContacts(text, details),
    })),
    tires: request.tires.map(({ tireSize, quantity }) => ({
      tireSize: maskContacts(tireSize),
      quantity,
    })),
    vehicle: maskVehicle(request.vehicle),
  };
}

/** Copies fields by name, so that one added to Request stays private by default. */
export function createLead(
  request: Request,
  shop: Shop,
  { content, quote, now }: { content: MaskedContent; quote: Quote | null; now: Instant },
): Lead {
  return {
    ...content,
    id: request.id,
    shopId: shop.id,
    status: quote ? 'quoted' : 'open',
    category: request.category,
    symptoms: request.symptoms,
    positions: request.positions,
    faultCodes: request.faultCodes,
    answers: request.answers,
    urgent: request.urgent,
    zip: request.zip,
    town: request.area.town,
    installPlace: request.installPlace,
    distanceKm: getDrivingKm(shop.location, request.area),
    photoUrls: request.photoUrls,
    isDirect: request.targetShopId === shop.id,
    quote,
    jobId: null,
    receivedAt: now,
  };
}
