import { COMPONENT_CONCEPTS, FAULT_CONCEPTS, type Concept } from './concepts';
import { areNear, findAffirmed, isAffirmed, type Evidence } from './evidence';
import { measureGap, type Mention } from './mentions';
import { POSITION_IDS, type PositionId } from './summary';

const AXLES = ['front', 'rear'] as const;
const SIDES = ['left', 'right'] as const;
const MAX_CORNER_GAP = 2;

function formsCorner(axle: Mention, side: Mention): boolean {
  return axle.clauseIndex === side.clauseIndex && measureGap(axle, side) <= MAX_CORNER_GAP;
}

/** In "pulls to the left" and "turning right", the side is a direction and not a position. */
function isSideOfCar(evidence: Evidence, side: Mention): boolean {
  const isNearAny = (concepts: readonly Concept[]): boolean =>
    concepts.some((concept) =>
      evidence.mentionsByConcept.get(concept)?.some((mention) => areNear(mention, side)),
    );
  return (
    !isNearAny(['pulling', 'turning']) &&
    (isNearAny(COMPONENT_CONCEPTS) || isNearAny(FAULT_CONCEPTS))
  );
}

export function listPositions(evidence: Evidence): PositionId[] {
  const positions = new Set<string>(
    POSITION_IDS.filter((position) => isAffirmed(evidence, [position])),
  );
  [...AXLES, ...SIDES].forEach((position) => positions.delete(position));
  const unpairedAxles = new Set(findAffirmed(evidence, AXLES));
  const sides = findAffirmed(evidence, SIDES).sort((first, second) => first.start - second.start);
  for (const side of sides) {
    const [axle] = [...unpairedAxles]
      .filter((candidate) => formsCorner(candidate, side))
      .sort((first, second) => measureGap(first, side) - measureGap(second, side));
    if (axle) {
      unpairedAxles.delete(axle);
      positions.add(`${axle.concept}_${side.concept}`);
    } else if (isSideOfCar(evidence, side)) {
      positions.add(side.concept);
    }
  }
  unpairedAxles.forEach((axle) => positions.add(axle.concept));
  return POSITION_IDS.filter((position) => positions.has(position));
}
