import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ZipArea } from '@/domain/geo/distance';
import { groupAreasByTown } from '@/domain/shops/coverage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';

const COLLAPSED_TOWN_COUNT = 8;

interface CoveredTownsProps {
  areas: ZipArea[];
  onRemove: (zips: string[]) => void;
}

export function CoveredTowns({ areas, onRemove }: CoveredTownsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const towns = groupAreasByTown(areas);
  const shownTowns = isExpanded ? towns : towns.slice(0, COLLAPSED_TOWN_COUNT);
  return (
    <Section title={t('office.coverage.count', { count: areas.length })}>
      {shownTowns.map(({ name, zips }) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText isBold>{name}</AppText>
            <AppText variant="detail" tone="muted">
              {t('office.coverage.count', { count: zips.length })}
            </AppText>
          </View>
          <IconButton
            icon="x"
            label={t('office.coverage.removeTown', { town: name })}
            onPress={() => onRemove(zips)}
          />
        </View>
      ))}
      {shownTowns.length < towns.length && (
        <Button
          label={t('office.coverage.allTowns', { number: towns.length })}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
