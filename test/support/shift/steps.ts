import fc from 'fast-check';
import { DAY_MS } from '@/domain/common/time';

export const JOBS_PER_SHIFT = 3;

const WEIGHTS_BY_STEP = {
  advanceStatus: 16,
  toggleTask: 10,
  answer: 12,
  addNote: 6,
  addPhoto: 4,
  takeCash: 2,
  giveUp: 1,
  sendMessage: 3,
  changeLink: 12,
  restart: 5,
  fillStorage: 1,
  fireTrigger: 10,
  receiveJob: 10,
  repeatDelivery: 2,
  cancel: 1,
  reassign: 2,
};

const stepNames = Object.entries(WEIGHTS_BY_STEP).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

const stepArbitrary = fc.record({
  name: fc.constantFrom(...stepNames),
  role: fc.constantFrom('fitter', 'fitter', 'fitter', 'admin'),
  jobIndex: fc.nat(JOBS_PER_SHIFT - 1),
  /** Picks among the step's options, such as which task or which link state. */
  choice: fc.nat(59),
});

export const shiftArbitrary = fc.noBias(
  fc.record({
    clockErrorMs: fc.oneof(fc.constant(0), fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS })),
    steps: fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
  }),
);
