import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';

export function TodayHeading(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section
      title={t('fitter.today.jobs')}
      action={
        <Button
          label={t('fitter.history.title')}
          icon="archive"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('JobHistory')}
        />
      }
    />
  );
}
