import { z } from 'zod';
import { amountSchema, formatAmountInput } from '../common/amount';
import { nameSchema } from '../common/schemas';
import type { ServicePage } from './service-page';
import { categorySchema, durationMinSchema, guaranteeMonthsSchema } from './work-terms';

// firestore.rules has the same bounds.
const MAX_INCLUDED_ITEMS = 20;
const MAX_INCLUDED_ITEM_LENGTH = 120;

const LEADING_BULLET = /^\s*(?:[-*–](?:\s+|$)|[•·✓✔]\s*)/;

function splitIncludedItems(text: string): string[] {
  const items = text.split(/[\r\n]+/).map((line) => line.replace(LEADING_BULLET, '').trim());
  return [...new Set(items)].filter(Boolean);
}

const includedSchema = z
  .string()
  .transform(splitIncludedItems)
  .refine((items) => items.length > 0, 'providers.editor.errors.includedEmpty')
  .refine((items) => items.length <= MAX_INCLUDED_ITEMS, 'providers.editor.errors.tooManyItems')
  .refine(
    (items) => items.every((item) => item.length <= MAX_INCLUDED_ITEM_LENGTH),
    'providers.editor.errors.itemTooLong',
  );

export const servicePageFormSchema = z
  .object({
    title: nameSchema,
    category: z.string().nullable().pipe(categorySchema),
    included: includedSchema,
    durationMin: durationMinSchema,
    guaranteeMonths: guaranteeMonthsSchema,
    price: amountSchema.refine((cents) => cents > 0, 'providers.editor.errors.priceZero'),
  })
  .transform(({ price, ...terms }): Omit<ServicePage, 'id' | 'shopId'> => ({
    ...terms,
    priceCents: price,
  }));

type ServicePageFormValues = z.input<typeof servicePageFormSchema>;

const BLANK_FORM_VALUES: ServicePageFormValues = {
  title: '',
  category: null,
  included: '',
  durationMin: 60,
  guaranteeMonths: 12,
  price: '',
};

export function getServicePageFormValues(servicePage?: ServicePage): ServicePageFormValues {
  if (!servicePage) return BLANK_FORM_VALUES;
  const { title, category, included, durationMin, guaranteeMonths, priceCents } = servicePage;
  return {
    title,
    category,
    included: included.join('\n'),
    durationMin,
    guaranteeMonths,
    price: formatAmountInput(priceCents),
  };
}
