import { z } from 'zod';
import { REQUEST_CATEGORIES } from '../requests/categories';

// The terms that service pages, quotes and auto-quote rules share. firestore.rules has the same bounds.

export const categorySchema = z.enum(REQUEST_CATEGORIES);
export const durationMinSchema = z.number().int().min(5).max(720);
export const guaranteeMonthsSchema = z.number().int().min(0).max(120);
