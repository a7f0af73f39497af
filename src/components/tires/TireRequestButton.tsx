import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchParams } from '@/domain/tires/search-params';
import { Button, type ButtonProps } from '../ui/Button';

interface TireRequestButtonProps extends Pick<ButtonProps, 'variant'> {
  search: SearchParams;
}

/** Turns a search that cannot give offers into a request for quotes. */
export function TireRequestButton({ search, variant }: TireRequestButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('tires.askForQuotes')}
      icon="send"
      variant={variant}
      onPress={() => navigation.navigate('Assistant', search)}
    />
  );
}
