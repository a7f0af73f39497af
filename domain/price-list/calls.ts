import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema } from '../common/schemas';
import { tireSizeSchema } from '../tires/tire-size';
import { MAX_BATCH_ROWS } from './import-batches';
import { importChoicesSchema } from './import-choices';
import { priceListRowSchema } from './price-list-row';

/** A price's ID is stored twice in its size's document, so its length is part of that budget. */
const priceIdSchema = idSchema.max(64);

export const priceListCalls = {
  saveTirePrice: {
    access: 'admin',
    input: priceListRowSchema.extend({
      id: priceIdSchema,
      stock: priceListRowSchema.shape.stock.nullable(),
    }),
    output: emptySchema,
  },
  deleteTirePrice: {
    access: 'admin',
    input: z.object({ id: priceIdSchema, tireSize: tireSizeSchema }),
    output: emptySchema,
  },
  importTirePrices: {
    access: 'admin',
    input: z.object({ rows: z.array(priceListRowSchema).min(1).max(MAX_BATCH_ROWS) }),
    output: emptySchema,
  },
  saveImportChoices: {
    access: 'admin',
    input: z.object({ layoutKey: idSchema, choices: importChoicesSchema }),
    output: emptySchema,
  },
} as const satisfies CallDefinitions;
