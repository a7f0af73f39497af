import { z } from 'zod';
import { idSchema } from '../common/schemas';
import type { LocalPhoto } from '../photos/photo';
import { INSTALL_PLACES } from '../shops/shop';
import { plateLookupSchema } from '../vehicles/plate';
import type { ConversationEntry } from './conversation';
import type { RequestFormValues } from './request-form';
import { DEFAULT_TIRE_QUANTITY, tireQuantitySchema } from './requested-tires';

/** Route parameters from the screen that opened the assistant. A URL can supply invalid values. */
export type DraftParams = Partial<
  Record<
    | 'targetShopId'
    | 'zip'
    | 'installPlace'
    | 'vehicleId'
    | 'plate'
    | 'plateRegion'
    | 'vehicleTitle'
    | 'tireSize'
    | 'quantity'
    | 'rearTireSize'
    | 'rearQuantity',
    string
  >
>;

/** A request for tires by size skips the chat, and must not overwrite a described problem. */
export type DraftKind = 'problem' | 'tires';

export interface RequestDraft {
  /** Fixed for the draft's life, so that sending it twice creates one request. */
  requestId: string;
  /** The serialized params that it was last opened with. */
  paramsKey: string;
  entries: ConversationEntry[];
  unsentText: string;
  photos: LocalPhoto[];
  /** Form fields set by the params or the customer. The others follow the conversation. */
  overrides: Partial<RequestFormValues>;
  isReviewing: boolean;
}

const quantityParamSchema = z.coerce.number().pipe(tireQuantitySchema).catch(DEFAULT_TIRE_QUANTITY);

function parseParams(params: DraftParams): Partial<RequestFormValues> {
  const overrides: Partial<RequestFormValues> = {};
  const installPlace = INSTALL_PLACES.find((place) => place === params.installPlace);
  if (installPlace) overrides.installPlace = installPlace;
  if (params.zip) overrides.zip = params.zip;
  if (params.vehicleId) overrides.vehicleId = params.vehicleId;
  const plate = plateLookupSchema.safeParse(params).data;
  if (plate) overrides.plate = plate;
  if (idSchema.safeParse(params.targetShopId).success) overrides.targetShopId = params.targetShopId;
  if (params.tireSize === undefined) return overrides;

  const tires = [
    { tireSize: params.tireSize, quantity: quantityParamSchema.parse(params.quantity) },
  ];
  if (params.rearTireSize) {
    tires.push({
      tireSize: params.rearTireSize,
      quantity: quantityParamSchema.parse(params.rearQuantity),
    });
  }
  return { ...overrides, category: 'tire_replacement', tires };
}

export function getDraftKind(params: DraftParams): DraftKind {
  return params.tireSize === undefined ? 'problem' : 'tires';
}

export function hasConversation({ entries, unsentText, photos }: RequestDraft): boolean {
  return entries.length > 0 || unsentText !== '' || photos.length > 0;
}

/** Resumes `saved` with `params` applied, or starts a draft if there is nothing to resume. */
export function openDraft(
  saved: RequestDraft | null,
  params: DraftParams,
  newRequestId: string,
): RequestDraft {
  const overrides = parseParams(params);
  const paramsKey = JSON.stringify(overrides);
  // The same params arrive again after a reload, and must not undo the customer's edits.
  if (saved?.paramsKey === paramsKey) return saved;
  if (saved && hasConversation(saved)) {
    return { ...saved, paramsKey, overrides: { ...saved.overrides, ...overrides } };
  }
  return {
    requestId: newRequestId,
    paramsKey,
    entries: [],
    unsentText: '',
    photos: [],
    overrides,
    isReviewing: false,
  };
}

/** Takes back the last reply. A message returns to the text field, so that it can be corrected. */
export function undoLastEntry({
  entries,
  unsentText,
}: RequestDraft): Pick<RequestDraft, 'entries' | 'unsentText'> {
  const lastEntry = entries.at(-1);
  return {
    entries: entries.slice(0, -1),
    unsentText:
      lastEntry?.type === 'message' ? `${lastEntry.text} ${unsentText}`.trim() : unsentText,
  };
}
