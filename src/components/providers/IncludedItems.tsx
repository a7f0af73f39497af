import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';

export function IncludedItems({ items }: { items: string[] }): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <Section title={t('providers.service.included')}>
      <Card>
        {items.map((item, index) => (
          <View key={index} className="flex-row gap-3">
            <View className="pt-0.5">
              <Icon name="check" tone="success" />
            </View>
            <AppText className="flex-1">{item}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}
