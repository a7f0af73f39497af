import type { AssistantSummary, AssistantTurn } from '../assistant/summary';
import { MAX_MESSAGE_LENGTH } from '../common/limits';
import { findTireSizes } from '../tires/tire-size';
import { getPlateKey } from '../vehicles/plate';
import type { Vehicle } from '../vehicles/vehicle';
import { digestConversation, splitMessages } from './conversation';
import type { RequestDraft } from './draft';
import type { RequestFormValues } from './request-form';
import { createRequestedTires, listVehicleTireSizes } from './requested-tires';

export interface DraftSources {
  /** Null for a request that had no conversation. */
  turn: AssistantTurn | null;
  /** The default car first. */
  vehicles: Vehicle[];
  savedZip?: string;
}

const EMPTY_SUMMARY: AssistantSummary = {
  category: 'other',
  symptoms: [],
  positions: [],
  faultCodes: [],
  answers: {},
  urgent: false,
};

function selectVehicle(
  { overrides }: RequestDraft,
  { turn, vehicles }: DraftSources,
): Vehicle | undefined {
  if (overrides.vehicleId === null) return undefined;
  const chosenVehicle = vehicles.find(({ id }) => id === overrides.vehicleId);
  if (chosenVehicle) return chosenVehicle;
  const { plate } = overrides;
  if (plate) return vehicles.find((vehicle) => getPlateKey(vehicle) === getPlateKey(plate));
  // A search by size may be for a car that is not in the Garage.
  return turn
    ? vehicles[0]
    : vehicles.find(({ tireSize }) => tireSize === overrides.tires?.[0]?.tireSize);
}

/** Fills the summary form from the conversation and the profile, under the draft's overrides. */
export function getRequestFormValues(
  draft: RequestDraft,
  sources: DraftSources,
): RequestFormValues {
  const { transcript } = digestConversation(draft.entries);
  const { description, typedAnswers } = splitMessages(draft.entries);
  const vehicle = selectVehicle(draft, sources);
  const sizeLists = [findTireSizes(transcript), vehicle ? listVehicleTireSizes(vehicle) : []];
  const sizes = sizeLists.find((list) => list.length > 0) ?? [''];
  const findings = sources.turn?.summary ?? EMPTY_SUMMARY;
  const needsMobileVisit = findings.urgent || findings.symptoms.includes('no_start');
  return {
    ...findings,
    requestId: draft.requestId,
    summary: description.slice(0, MAX_MESSAGE_LENGTH),
    transcript,
    typedAnswers,
    tires: createRequestedTires(sizes, sources.turn?.tireQuantity ?? null),
    unsavedVehicle: { year: '', make: '', model: '' },
    plate: null,
    zip: sources.savedZip ?? '',
    installPlace: needsMobileVisit ? 'home' : 'shop',
    targetShopId: null,
    ...draft.overrides,
    vehicleId: vehicle?.id ?? null,
  };
}
