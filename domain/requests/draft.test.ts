import { describe, expect, test } from 'vitest';
import { openDraft, undoLastEntry } from './draft';
import { getRequestFormValues } from './draft-values';
import { requestFormSchema } from './request-form';
import { switchTireSizes } from './requested-tires';

const GOLF = { id: 'golf', tireSize: '225/45R17', rearTireSize: null };
const BMW = { id: 'bmw', tireSize: '225/40R19', rearTireSize: '255/35R19' };

function buildDraft(text) {
  return {
    ...openDraft(null, {}, 'saved'),
    entries: [{ type: 'message', questionId: null, text }],
  };
}

function buildTurn(category, tireQuantity = null) {
  return {
    summary: { category, symptoms: [], positions: [], faultCodes: [], answers: {}, urgent: false },
    tireQuantity,
  };
}

function parseDraft(draft, turn, vehicles) {
  return requestFormSchema.safeParse(
    getRequestFormValues(draft, { turn, vehicles, savedZip: '78745' }),
  );
}

describe('openDraft', () => {
  test('keeps a conversation and applies the new target shop', () => {
    expect(openDraft(buildDraft('It squeals'), { targetShopId: 'shop' }, 'new')).toMatchObject({
      requestId: 'saved',
      entries: [{ text: 'It squeals' }],
      overrides: { targetShopId: 'shop' },
    });
  });

  test('forgets the target shop of a draft that was left empty', () => {
    const saved = openDraft(null, { targetShopId: 'shop' }, 'saved');
    expect(openDraft(saved, {}, 'new').overrides).toEqual({});
  });

  test("keeps the customer's edits when the same params arrive again", () => {
    const saved = { ...openDraft(null, { zip: '78745' }, 'saved'), overrides: { zip: '78704' } };
    expect(openDraft(saved, { zip: '78745' }, 'new').overrides.zip).toBe('78704');
  });

  test('replaces an unreadable quantity with a full set', () => {
    const { overrides } = openDraft(null, { tireSize: '225/45R17', quantity: 'many' }, 'new');
    expect(overrides.tires).toEqual([{ tireSize: '225/45R17', quantity: 4 }]);
  });
});

describe('the summary form', () => {
  test('asks for front and rear sizes for a staggered car', () => {
    expect(
      parseDraft(buildDraft('New tires'), buildTurn('tire_replacement'), [BMW]).data.tires,
    ).toEqual([
      { tireSize: '225/40R19', quantity: 2 },
      { tireSize: '255/35R19', quantity: 2 },
    ]);
  });

  test("prefers a size in the conversation to the car's", () => {
    const { data } = parseDraft(
      buildDraft('Two 205 55 16 tires'),
      buildTurn('tire_replacement', 2),
      [GOLF],
    );
    expect(data.tires).toEqual([{ tireSize: '205/55R16', quantity: 2 }]);
  });

  test('asks for a mobile visit when the car does not start', () => {
    const turn = buildTurn('battery_starting');
    turn.summary.symptoms = ['no_start'];
    expect(parseDraft(buildDraft('No start'), turn, [GOLF]).data.installPlace).toBe('home');
  });

  test('sends no tires with other work', () => {
    expect(parseDraft(buildDraft('It squeals'), buildTurn('brakes'), [GOLF]).data).toMatchObject({
      tires: [],
      vehicleId: 'golf',
    });
  });

  test('takes a size that search does not support, without assuming the default car', () => {
    const draft = openDraft(null, { tireSize: '33x12.50R15', quantity: '4' }, 'new');
    expect(parseDraft(draft, null, [GOLF]).data).toMatchObject({
      tires: [{ tireSize: '33x12.50R15', quantity: 4 }],
      vehicleId: null,
    });
  });

  test('needs only the make of a car that is not in the Garage', () => {
    const { error } = parseDraft(buildDraft('It squeals'), buildTurn('brakes'), []);
    expect(error.issues.map((issue) => issue.path)).toEqual([['unsavedVehicle', 'make']]);
  });

  test('switches prefilled tire sizes with the car', () => {
    expect(switchTireSizes([{ tireSize: BMW.tireSize, quantity: 2 }], BMW, GOLF)).toEqual([
      { tireSize: GOLF.tireSize, quantity: 2 },
    ]);
  });

  test('keeps a typed tire size when the car changes', () => {
    const tires = [{ tireSize: '205/55R16', quantity: 4 }];
    expect(switchTireSizes(tires, BMW, GOLF)).toBe(tires);
  });
});

test('undo returns a message to the text field', () => {
  expect(undoLastEntry(buildDraft('My breaks'))).toEqual({ entries: [], unsentText: 'My breaks' });
});

test('a typed reply to a follow-up is sent with its question, outside the description', () => {
  const draft = buildDraft('The brakes squeal');
  draft.entries.push({ type: 'message', questionId: 'onset', text: 'Since the road trip' });
  expect(parseDraft(draft, buildTurn('brakes'), [GOLF]).data).toMatchObject({
    summary: 'The brakes squeal',
    typedAnswers: [{ questionId: 'onset', text: 'Since the road trip' }],
  });
});

describe('a tire request from a search by plate', () => {
  const plate = { plate: 'ABC1234', plateRegion: 'TX' };
  const draft = openDraft(null, { ...plate, tireSize: GOLF.tireSize }, 'new');

  test('is for that plate, not for a saved car with the same size', () => {
    expect(parseDraft(draft, null, [GOLF]).data).toMatchObject({ vehicleId: null, plate });
  });

  test('is for the saved car that has the plate', () => {
    expect(parseDraft(draft, null, [GOLF, { ...BMW, ...plate }]).data.vehicleId).toBe(BMW.id);
  });
});
