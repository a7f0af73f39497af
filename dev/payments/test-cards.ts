export const TEST_CARDS = {
  approved: { number: '4242424242424242', label: 'Approves' },
  declined: { number: '4000000000001018', label: 'Declines' },
  insufficientFunds: { number: '4000000000002016', label: 'No funds' },
  expiredCard: { number: '4000000000003014', label: 'Expired' },
  timeout: { number: '4000000000004012', label: 'Times out' },
  lostReply: { number: '4000000000005019', label: 'Loses replies' },
  declinedOnRenewal: { number: '4000000000006017', label: 'Declines renewal' },
  declinedOnCapture: { number: '4000000000007015', label: 'Declines capture' },
} as const;
export type TestCardName = keyof typeof TEST_CARDS;

export const TEST_CARD_NAMES = Object.keys(TEST_CARDS) as TestCardName[];

export function findTestCardByNumber(text: string): TestCardName | undefined {
  const digits = text.replace(/\D/g, '');
  return TEST_CARD_NAMES.find((name) => TEST_CARDS[name].number === digits);
}

export function getTestCardToken(name: TestCardName): string {
  return `tok_${name}`;
}

export function findTestCardByToken(token: string): TestCardName | undefined {
  return TEST_CARD_NAMES.find((name) => getTestCardToken(name) === token);
}

/** Builds the `card` input of a booking or payment call. */
export function buildTestCard(
  name: TestCardName = 'approved',
  shouldKeep: boolean = true,
): { token: string; shouldKeep: boolean } {
  return { token: getTestCardToken(name), shouldKeep };
}
