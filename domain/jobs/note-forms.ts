import { z } from 'zod';
import { messageSchema, optionalMessageSchema } from '../common/schemas';

export const noteFormSchema = z.object({ text: messageSchema });
export const optionalNoteFormSchema = z.object({ text: optionalMessageSchema });
