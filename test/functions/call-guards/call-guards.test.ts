import { describe, expect, test } from 'vitest';
import { calls } from '@/domain/calls';
import { DomainError } from '@/domain/common/domain-error';
import { listAllDocuments } from '../../support/list-documents';
import { CALL_TABLE } from './call-table';
import { insertScenario } from './fixtures';
import { listInvalidInputs } from './invalid-inputs';

const INPUT_ERRORS = ['common.errors.inputInvalid', 'common.errors.inputTooLarge'];

/** Resolves to the code of a call's refusal, or to 'accepted'. Any other failure rejects. */
async function getOutcome(server, user, name, input) {
  try {
    await server.call(user, name, input);
    return 'accepted';
  } catch (error) {
    if (error instanceof DomainError) return error.code;
    throw error;
  }
}

/** The documents include the dev inbox and the processor's payments. */
async function readState(server) {
  const [documents, { users }] = await Promise.all([
    listAllDocuments(server),
    server.context.auth.listUsers(),
  ]);
  return { documents, users: users.map(({ uid, customClaims }) => ({ uid, customClaims })) };
}

test('the table has every server call once', () => {
  expect(CALL_TABLE.map(({ name }) => name).sort()).toEqual(Object.keys(calls).sort());
});

test('a name that is not a call is refused', async () => {
  const { server, admin } = await insertScenario();
  for (const name of ['missing', 'constructor', '__proto__', null, ['syncAccount']]) {
    expect(await getOutcome(server, admin, name, {})).toBe('common.errors.unknownCall');
  }
});

describe.concurrent('refuses wrong callers and invalid input, and changes nothing', () => {
  test.for(CALL_TABLE)('$name', async ({ name, prepareInput, caller, refusals }, { expect }) => {
    const scenario = await insertScenario();
    const { server } = scenario;
    const validInput = await prepareInput(scenario);
    const initialState = await readState(server);

    for (const [person, expectedCode] of Object.entries(refusals)) {
      expect
        .soft(await getOutcome(server, scenario[person], name, validInput), person)
        .toBe(expectedCode);
    }
    await Promise.all(
      listInvalidInputs(validInput).map(async ({ path, input }) =>
        expect
          .soft(await getOutcome(server, scenario[caller], name, input), path)
          .toBeOneOf(INPUT_ERRORS),
      ),
    );
    expect(await readState(server)).toEqual(initialState);

    // The refusals prove something only if the same input works for the rightful caller.
    expect(await getOutcome(server, scenario[caller], name, validInput)).toBe('accepted');
  });
});

describe.concurrent("leaves a shop unchanged when another shop's admin sends its input", () => {
  const scopedCalls = CALL_TABLE.filter(({ isScopedByToken }) => isScopedByToken);

  test.for(scopedCalls)('$name', async ({ name, prepareInput }, { expect }) => {
    const scenario = await insertScenario();
    const { server, shopId, otherShopAdmin } = scenario;
    const input = await prepareInput(scenario);
    const listShopDocuments = async () =>
      (await listAllDocuments(server)).filter(({ path, text }) => (path + text).includes(shopId));
    const initialDocuments = await listShopDocuments();

    await getOutcome(server, otherShopAdmin, name, input);

    expect(await listShopDocuments()).toEqual(initialDocuments);
  });
});
