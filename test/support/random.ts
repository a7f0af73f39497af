/** A linear congruential generator, so that one seed always gives the same choices. */
export function createRandom(seed) {
  let state = Math.imul(seed, 2_654_435_761);
  const nextFraction = () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  const nextInteger = (limit) => Math.floor(nextFraction() * limit);
  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: (items) => items[nextInteger(items.length)],
  };
}
