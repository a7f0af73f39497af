import { z } from 'zod';
import { normalizeDigits } from '../common/normalize-digits';
import { allowBlank, nameSchema } from '../common/schemas';
import { tireSizeSchema } from '../tires/tire-size';
import { signatureSchema } from './signature';

export const WHEELS = ['frontLeft', 'frontRight', 'rearLeft', 'rearRight'] as const;
export type Wheel = (typeof WHEELS)[number];

export const WHEEL_FIELDS = ['tread', 'pressure'] as const;
export const WHEEL_LOCK_DECISIONS = ['agreed', 'declined'] as const;
export const MAX_DOT_NUMBERS = 12;

/** Plant, size and maker's codes, then the week (01 to 53) and year of manufacture. */
const DOT_NUMBER_PATTERN = /^[A-Z0-9]{4,9}(0[1-9]|[1-4]\d|5[0-3])\d\d$/;

function createReadingSchema(min: number, max: number): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => normalizeDigits(text).replace(',', '.'))
    .pipe(z.string().regex(/^\d+(\.\d)?$/, 'fitter.validation.reading'))
    .transform(Number)
    .pipe(z.number().min(min).max(max))
    .transform(String);
}

const odometerSchema = z
  .string()
  .transform((text) => normalizeDigits(text).replace(/[,. ](?=\d{3}(\D|$))/g, ''))
  .pipe(z.string().regex(/^\d{1,7}$/, 'fitter.validation.odometer'));

const dotNumberSchema = z
  .string()
  .transform((text) =>
    normalizeDigits(text)
      .toUpperCase()
      .replace(/^DOT|[\s-]/g, ''),
  )
  .pipe(z.string().regex(DOT_NUMBER_PATTERN, 'fitter.validation.dotNumber'));

/** Each takes typed text and gives the stored text. Units: 32nds of an inch, psi, ft-lb, miles. */
const VALUE_SCHEMAS = {
  tread: createReadingSchema(0, 32),
  pressure: createReadingSchema(0, 150),
  torque: createReadingSchema(30, 600),
  odometer: odometerSchema,
  dotNumber: dotNumberSchema,
  sidewallSize: tireSizeSchema,
  rearSidewallSize: tireSizeSchema,
  wheelLockConsent: z.string().pipe(z.enum(WHEEL_LOCK_DECISIONS)),
  wheelLockSignature: signatureSchema,
  signerName: nameSchema,
  signature: signatureSchema,
} satisfies Record<string, z.ZodType<string, string>>;

type AnswerField = keyof typeof VALUE_SCHEMAS;

const SIGNATURE_FIELDS: AnswerField[] = ['wheelLockSignature', 'signature'];
const PERSONAL_FIELDS: AnswerField[] = ['signerName', ...SIGNATURE_FIELDS];

/** A field that is asked once for each wheel or tire has keys such as `tread_frontLeft`. */
const QUALIFIERS: Partial<Record<AnswerField, readonly string[]>> = {
  tread: WHEELS,
  pressure: WHEELS,
  dotNumber: Array.from({ length: MAX_DOT_NUMBERS }, (_, index) => String(index + 1)),
};

export const ANSWER_KEYS = (Object.keys(VALUE_SCHEMAS) as AnswerField[]).flatMap(
  (field) => QUALIFIERS[field]?.map((qualifier) => `${field}_${qualifier}`) ?? [field],
);

/** `key` must be one of ANSWER_KEYS. */
export function splitAnswerKey(key: string): { field: AnswerField; qualifier: string } {
  const [field, qualifier = ''] = key.split('_');
  return { field: field as AnswerField, qualifier };
}

/** Blank text is valid, and clears the answer. */
export function getAnswerSchema(key: string): z.ZodType<string, string> {
  return allowBlank<string, string>(VALUE_SCHEMAS[splitAnswerKey(key).field], '');
}

/** True if `value` is in the form that the schema of `key` stores. */
export function isStoredAnswer(key: string, value: string): boolean {
  if (!ANSWER_KEYS.includes(key)) return false;
  return value === '' || VALUE_SCHEMAS[splitAnswerKey(key).field].safeParse(value).data === value;
}

export function isWheelAnswer(key: string): boolean {
  return WHEEL_FIELDS.some((field) => field === splitAnswerKey(key).field);
}

export function isSignatureAnswer(key: string): boolean {
  return SIGNATURE_FIELDS.includes(splitAnswerKey(key).field);
}

/** True for the answers that identify the customer. */
export function isPersonalAnswer(key: string): boolean {
  return PERSONAL_FIELDS.includes(splitAnswerKey(key).field);
}
