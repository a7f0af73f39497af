import { flattenText } from '@/domain/common/flatten-text';
import { getFormatter, isolateLeftToRight } from '@/domain/common/format';
import type { Language } from '@/domain/common/languages';
import type { Job } from '@/domain/jobs/job';
import { sumCents } from '@/domain/payments/balance';
import type { LedgerEntry } from '@/domain/payments/ledger';
import { findGuaranteeEndDate } from '@/domain/receipts/guarantee';
import {
  formatReceiptNumber,
  type Receipt,
  type ReceiptContent,
  type ReceiptSection,
} from '@/domain/receipts/receipt';
import { getVehicleTitle } from '@/domain/vehicles/vehicle';
import { getTranslate } from '../i18n/translate';

interface ReceiptSource {
  receipt: Receipt;
  job: Job;
  entries: LedgerEntry[];
}
type Rows = ReceiptSection['rows'];

function listBusinessRows({ receipt, job }: ReceiptSource, language: Language): Rows {
  const t = getTranslate(language);
  const issueDate = getFormatter(language).formatInstant(receipt.issuedAt, 'date', job.timeZone);
  return [
    { label: t('payments.receipt.address'), value: flattenText(receipt.business.address) },
    { label: t('payments.receipt.businessId'), value: flattenText(receipt.business.businessId) },
    { label: t('payments.receipt.issued'), value: issueDate },
  ];
}

function listJobRows({ job }: ReceiptSource, language: Language): Rows {
  const t = getTranslate(language);
  const { plate, plateRegion } = job.vehicle;
  const guaranteeEndDate = findGuaranteeEndDate(job);
  return [
    { label: t('payments.receipt.booking'), value: job.reference },
    { label: t('payments.receipt.customer'), value: flattenText(job.customer.name) },
    {
      label: t('payments.receipt.car'),
      value: isolateLeftToRight(flattenText(getVehicleTitle(job.vehicle)), language),
    },
    { label: t('payments.receipt.plate'), value: `${plate} ${plateRegion}`.trim() },
    {
      label: t('payments.receipt.guaranteeEnd'),
      value: guaranteeEndDate
        ? getFormatter(language).formatLocalDate(guaranteeEndDate, 'date')
        : '',
    },
  ];
}

function listPriceRows({ job }: ReceiptSource, language: Language): Rows {
  const t = getTranslate(language);
  const { formatMoney } = getFormatter(language);
  const lineRows = job.priceLines.map(({ kind, label, quantity, unitCents }) => {
    const name = flattenText(label) || t(`payments.receipt.priceLine.${kind}`);
    const multiple = isolateLeftToRight(`${quantity} × ${formatMoney(unitCents)}`, language);
    return {
      label: quantity > 1 ? `${name} · ${multiple}` : name,
      value: formatMoney(quantity * unitCents),
    };
  });
  const totalRow = { label: t('payments.receipt.total'), value: formatMoney(job.agreedPriceCents) };
  return [...lineRows, totalRow];
}

function listPaymentRows({ job, entries }: ReceiptSource, language: Language): Rows {
  const t = getTranslate(language);
  const { formatInstant, formatMoney } = getFormatter(language);
  return entries.map(({ method, cardLabel, amountCents, at }) => {
    const parts = [
      formatInstant(at, 'date', job.timeZone),
      t(amountCents < 0 ? 'payments.receipt.refund' : `payments.method.${method}`),
      cardLabel,
    ];
    return { label: parts.filter(Boolean).join(' · '), value: formatMoney(amountCents) };
  });
}

export function buildReceiptContent(source: ReceiptSource, language: Language): ReceiptContent {
  const t = getTranslate(language);
  const { receipt, job, entries } = source;
  const sections = [
    { title: t('payments.receipt.business'), rows: listBusinessRows(source, language) },
    {
      title: flattenText(job.title) || t(`shared.category.${job.category}`),
      rows: listJobRows(source, language),
    },
    { title: t('payments.receipt.charges'), rows: listPriceRows(source, language) },
    { title: t('payments.receipt.payments'), rows: listPaymentRows(source, language) },
  ];
  return {
    title: t('payments.receipt.title', { number: formatReceiptNumber(receipt.number) }),
    businessName: flattenText(receipt.business.name),
    sections: sections.map(({ title, rows }) => ({ title, rows: rows.filter((row) => row.value) })),
    total: { label: t('payments.receipt.totalPaid'), amountCents: sumCents(entries) },
  };
}
