import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { ANSWER_KEYS, getAnswerSchema, isStoredAnswer } from './answers';
import {
  createFormSchema,
  hasSizeMismatch,
  listAnswerChanges,
  listFormKeys,
  listJobForms,
} from './forms';
import { extendStroke, startStroke } from './signature';

const buildTire = (tireSize) => ({
  priceId: tireSize,
  tireSize,
  brand: '',
  model: '',
  quantity: 2,
});
const tireJob = buildJob({ category: 'tire_replacement', tires: [buildTire('225/45R17')] });
const staggeredJob = {
  ...tireJob,
  vehicle: { ...tireJob.vehicle, rearTireSize: '255/40R17' },
  tires: [buildTire('225/45R17'), buildTire('255/40R17')],
};

describe('answers', () => {
  test.each([
    ['tread_frontLeft', ' 08 ', '8'],
    ['pressure_rearRight', '32,5', '32.5'],
    ['pressure_rearRight', '٣٥', '35'],
    ['odometer', '148,200', '148200'],
    ['dotNumber_1', 'dot u2ll lmlr 5126', 'U2LLLMLR5126'],
    ['sidewallSize', '225 45 17', '225/45R17'],
    ['torque', '', ''],
  ])('%s reads "%s" as "%s"', (key, text, expected) => {
    expect(getAnswerSchema(key).parse(text)).toBe(expected);
  });

  test.each([
    ['tread_frontLeft', '33'],
    ['pressure_frontLeft', '-3'],
    ['torque', '9'],
    ['odometer', '48200.5'],
    ['dotNumber_1', 'U2LLLMLR5426'],
    ['dotNumber_1', 'U2LLLMLR'],
    ['signature', '<script>'],
  ])('%s refuses "%s"', (key, text) => {
    expect(getAnswerSchema(key).safeParse(text).success).toBe(false);
  });

  test('whatever a form accepts, the fold accepts', () => {
    const text = fc.oneof(fc.string(), fc.stringMatching(/^[\d., ]{1,9}$/));
    const property = fc.property(fc.constantFrom(...ANSWER_KEYS), text, (key, typedText) => {
      const { success, data } = getAnswerSchema(key).safeParse(typedText);
      return !success || isStoredAnswer(key, data);
    });
    fc.assert(property, { numRuns: 2000 });
  });

  test('a very long stroke that leaves the pad is still a valid signature', () => {
    const points = Array.from({ length: 5000 }, (_, i) => ({ x: 2 * Math.sin(i), y: Math.cos(i) }));
    const signature = points.reduce(extendStroke, startStroke('', points[0]));
    expect(isStoredAnswer('signature', signature)).toBe(true);
  });
});

describe('forms', () => {
  test('an oil change has no tire or wheel-lock forms', () => {
    expect(listJobForms(buildJob({ category: 'oil_maintenance' }))).toEqual([
      'readings',
      'signOff',
    ]);
  });

  test('each new tire is asked for its DOT number', () => {
    expect(listFormKeys(tireJob, 'dotNumbers')).toEqual(['dotNumber_1', 'dotNumber_2']);
  });

  test.each([
    ['agreed', false],
    ['declined', true],
  ])('wheel-lock removal %s without a signature is valid: %s', (wheelLockConsent, expected) => {
    const schema = createFormSchema(listFormKeys(tireJob, 'wheelLock'));
    expect(schema.safeParse({ wheelLockConsent, wheelLockSignature: '' }).success).toBe(expected);
  });

  test('only changed fields become edits', () => {
    const changes = listAnswerChanges(
      { torque: '90', odometer: '' },
      { torque: '90', odometer: '5' },
    );
    expect(changes).toEqual([{ kind: 'answer', key: 'odometer', value: '5' }]);
  });
});

test.each([
  ['nothing read', tireJob, {}, false],
  ['the booked size', tireJob, { sidewallSize: '225/45-17' }, false],
  ['another size', tireJob, { sidewallSize: '225/50R17' }, true],
  ['a light-truck tire', tireJob, { sidewallSize: 'LT225/45R17' }, true],
  ['one of two axles read', staggeredJob, { sidewallSize: '225/45R17' }, false],
  ['a wrong first axle', staggeredJob, { sidewallSize: '205/55R16' }, true],
  ['equal axles', staggeredJob, { sidewallSize: '225/45R17', rearSidewallSize: '225/45R17' }, true],
])('size check: %s', (_name, job, answers, expected) => {
  expect(hasSizeMismatch(job, answers)).toBe(expected);
});
