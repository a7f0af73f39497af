import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shop } from '@/domain/shops/shop';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

const COLLAPSED_ZIP_COUNT = 12;

export function ProviderCoverage({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatCode } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const zips = [...shop.coverageZips].sort();
  const shownZips = isExpanded ? zips : zips.slice(0, COLLAPSED_ZIP_COUNT);
  return (
    <Section title={t('providers.coverage.title')}>
      <Card>
        <AppText isBold>{t('providers.coverage.count', { count: zips.length })}</AppText>
        {zips.length > 0 && <AppText tone="muted">{formatCode(shownZips.join(', '))}</AppText>}
        {shownZips.length < zips.length && (
          <Button
            label={t('providers.showAll')}
            variant="secondary"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {shop.mobile && (
          <AppText>
            {shop.calloutCents > 0
              ? t('providers.coverage.callout', { price: formatMoney(shop.calloutCents) })
              : t('providers.coverage.freeCallout')}
          </AppText>
        )}
      </Card>
    </Section>
  );
}
