import { z } from 'zod';
import { allowBlank, messageSchema } from '../common/schemas';

export const noteFormSchema = z.object({ text: messageSchema });
export const optionalNoteFormSchema = z.object({ text: allowBlank(messageSchema, '') });
