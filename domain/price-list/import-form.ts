import { z } from 'zod';
import { amountSchema, formatAmountInput, parseDecimal } from '../common/amount';
import { allowBlank } from '../common/schemas';
import { importChoicesSchema, type ImportChoices } from './import-choices';
import { stockTextSchema } from './price-form';

const { shape } = importChoicesSchema;

const percentSchema = z
  .string()
  .transform((text) => {
    const result = parseDecimal(text.replace('%', ''));
    return 'value' in result ? result.value.toNumber() : NaN;
  })
  .pipe(shape.markupPercent.unwrap());

const brandListSchema = z
  .string()
  .transform((text) => text.split(/[,;\n]/).flatMap((brand) => brand.trim() || []))
  .refine((brands) => shape.extraBrands.safeParse(brands).success);

/** An import's choices as the admin types them. A blank field leaves its choice out. */
export const importFormSchema = z
  .object({
    sheetIndex: z.number().nullable(),
    columns: shape.columns.unwrap(),
    markupPercent: allowBlank(percentSchema, null),
    defaultFittingFee: allowBlank(amountSchema, null),
    defaultStock: allowBlank(stockTextSchema, null),
    defaultBrand: allowBlank(shape.defaultBrand.unwrap(), null),
    decimalSeparator: shape.decimalSeparator.unwrap().nullable(),
    extraBrands: allowBlank(brandListSchema, null),
  })
  .transform((choices): ImportChoices =>
    Object.fromEntries(Object.entries(choices).filter(([, value]) => value !== null)),
  );

export type ImportFormValues = z.input<typeof importFormSchema>;

export function getImportFormValues(choices: ImportChoices): ImportFormValues {
  return {
    sheetIndex: choices.sheetIndex ?? null,
    columns: choices.columns ?? {},
    markupPercent: String(choices.markupPercent ?? ''),
    defaultFittingFee:
      choices.defaultFittingFee === undefined ? '' : formatAmountInput(choices.defaultFittingFee),
    defaultStock: String(choices.defaultStock ?? ''),
    defaultBrand: choices.defaultBrand ?? '',
    decimalSeparator: choices.decimalSeparator ?? null,
    extraBrands: choices.extraBrands?.join(', ') ?? '',
  };
}
