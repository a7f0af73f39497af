import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../ui/Button';

export function AddCarButton(
  props: Partial<Pick<ButtonProps, 'label' | 'variant' | 'size'>>,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('garage.add')}
      icon="plus"
      onPress={() => navigation.navigate('Vehicle', {})}
      {...props}
    />
  );
}
