import { getFormatter, isolateLeftToRight } from '../common/format';
import type { Language } from '../common/languages';
import type { RequestCategory } from '../requests/categories';
import { createExcerpt } from './excerpt';
import type { NoticeValues } from './notice';

/** Returns the interpolation parameters for a notice's translated title and detail. */
export function formatNoticeValues(
  values: NoticeValues,
  language: Language,
  translateCategory: (category: RequestCategory) => string,
): Record<'name' | 'text' | 'work' | 'zip' | 'reference' | 'amount' | 'rating' | 'time', string> {
  const { formatMoney, formatInstant } = getFormatter(language);
  const { category, amountCents, slotStart, timeZone } = values;
  return {
    name: createExcerpt(values.name ?? ''),
    text: createExcerpt(values.text ?? ''),
    work: category ? translateCategory(category) : '',
    zip: values.zip ?? '',
    reference: isolateLeftToRight(values.reference ?? '', language),
    amount: amountCents === undefined ? '' : formatMoney(amountCents),
    rating: String(values.rating ?? ''),
    time: slotStart === undefined ? '' : formatInstant(slotStart, 'dayTime', timeZone),
  };
}
