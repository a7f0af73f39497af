import type { Language } from '@/domain/common/languages';

import { collectEvidence, type Evidence } from './evidence';
import { listPositions } from './positions';
import { rankCategories, type CategoryRanking } from './rank-categories';
import type { PositionId, SymptomId } from './summary';
import { listSymptoms } from './symptoms';
import { findTireQuantity } from './tire-quantity';
import { isUrgent } from './urgency';

interface Triage extends CategoryRanking {
  /** True when driving on sounds unsafe. False means "not flagged", never "safe". */
  urgent: boolean;
  symptoms: SymptomId[];
  positions: PositionId[];
  faultCodes: string[];
  tireQuantity: number | null;
}

export function triageEvidence(evidence: Evidence): Triage {
  const ranking = rankCategories(evidence);
  return {
    ...ranking,
    urgent: isUrgent(evidence, ranking.categories[0]),
    symptoms: listSymptoms(evidence),
    positions: listPositions(evidence),
    faultCodes: evidence.faultCodes,
    tireQuantity: findTireQuantity(evidence),
  };
}

/** Reads a driver's description. English part and fault names are understood in any language. */
export function triageText(text: string, language: Language): Triage {
  return triageEvidence(collectEvidence(text, language, {}));
}
