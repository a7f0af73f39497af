import { z } from 'zod';
import { needsWheelLockKey } from '../bookings/wheel-locks';
import { listVehicleTireSizes } from '../requests/requested-tires';
import { countTires } from '../tires/tire-set';
import { getAnswerSchema, MAX_DOT_NUMBERS, WHEELS } from './answers';
import type { Job } from './job';
import type { JobChange } from './job-edit';

/** In the order in which a fitter fills them in. */
const JOB_FORM_IDS = ['sidewall', 'wheelLock', 'dotNumbers', 'readings', 'signOff'] as const;
export type JobFormId = (typeof JOB_FORM_IDS)[number];

export type FormAnswers = Record<string, string>;

/** A tire job booked from a service page lists no tires, so it is asked for a full set. */
function countNewTires(job: Job): number {
  const bookedCount = countTires(job.tires);
  if (bookedCount > 0) return Math.min(bookedCount, MAX_DOT_NUMBERS);
  return job.category === 'tire_replacement' ? WHEELS.length : 0;
}

/** Returns the answer keys that a form asks for `job`. None means that the form does not apply. */
export function listFormKeys(job: Job, formId: JobFormId): string[] {
  const tireCount = countNewTires(job);
  switch (formId) {
    case 'sidewall':
      if (tireCount === 0) return [];
      return job.vehicle.rearTireSize ? ['sidewallSize', 'rearSidewallSize'] : ['sidewallSize'];
    case 'wheelLock':
      return needsWheelLockKey(job.category) ? ['wheelLockConsent', 'wheelLockSignature'] : [];
    case 'dotNumbers':
      return Array.from({ length: tireCount }, (_, index) => `dotNumber_${index + 1}`);
    case 'readings':
      return [
        ...WHEELS.flatMap((wheel) => [`tread_${wheel}`, `pressure_${wheel}`]),
        'torque',
        'odometer',
      ];
    case 'signOff':
      return ['signerName', 'signature'];
  }
}

export function listJobForms(job: Job): JobFormId[] {
  return JOB_FORM_IDS.filter((formId) => listFormKeys(job, formId).length > 0);
}

export function getFormAnswers(job: Job, formId: JobFormId): FormAnswers {
  return Object.fromEntries(
    listFormKeys(job, formId).map((key) => [key, job.formAnswers[key] ?? '']),
  );
}

export function getFormProgress(job: Job, formId: JobFormId): 'empty' | 'started' | 'complete' {
  const answers = getFormAnswers(job, formId);
  const values = Object.values(answers);
  if (values.every(Boolean) || answers.wheelLockConsent === 'declined') return 'complete';
  return values.some(Boolean) ? 'started' : 'empty';
}

export function createFormSchema(keys: string[]): z.ZodType<FormAnswers, FormAnswers> {
  return z
    .object(Object.fromEntries(keys.map((key) => [key, getAnswerSchema(key)])))
    .refine((answers) => answers.wheelLockConsent !== 'agreed' || answers.wheelLockSignature, {
      path: ['wheelLockSignature'],
      message: 'fitter.validation.signature',
    })
    .refine((answers) => !answers.wheelLockSignature || answers.wheelLockConsent, {
      path: ['wheelLockConsent'],
      message: 'validation.required',
    })
    .refine((answers) => !answers.signerName || answers.signature, {
      path: ['signature'],
      message: 'fitter.validation.signature',
    })
    .refine((answers) => !answers.signature || answers.signerName, {
      path: ['signerName'],
      message: 'validation.required',
    });
}

/** Lists only what the fitter changed, so that a field someone else filled in meanwhile is kept. */
export function listAnswerChanges(initial: FormAnswers, submitted: FormAnswers): JobChange[] {
  return Object.entries(submitted)
    .filter(([key, value]) => value !== initial[key])
    .map(([key, value]) => ({ kind: 'answer', key, value }));
}

export function listExpectedSizes({ tires, vehicle }: Job): string[] {
  if (tires.length > 0) return [...new Set(tires.map((tire) => tire.tireSize))];
  return listVehicleTireSizes(vehicle);
}

/** True once the sidewalls read leave a booked size with no axle that it could fit. */
export function hasSizeMismatch(job: Job, answers: FormAnswers): boolean {
  const readSizes = listFormKeys(job, 'sidewall').map(
    (key) => getAnswerSchema(key).safeParse(answers[key] ?? '').data ?? '',
  );
  const unreadCount = readSizes.filter((size) => size === '').length;
  const unmatchedSizes = listExpectedSizes(job).filter((size) => !readSizes.includes(size));
  return unreadCount < readSizes.length && unmatchedSizes.length > unreadCount;
}
