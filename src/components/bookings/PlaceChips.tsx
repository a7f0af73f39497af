import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { INSTALL_PLACES, type InstallPlace } from '@/domain/shops/shop';
import { RadioChips } from '../ui/Chips';
import type { FieldProps } from '../ui/Field';
import type { IconName } from '../ui/Icon';

const PLACE_ICONS: Record<InstallPlace, IconName> = {
  home: 'home',
  work: 'briefcase',
  shop: 'tool',
};

interface PlaceChipsProps extends FieldProps {
  places?: readonly InstallPlace[];
  value: InstallPlace;
  onChange: (installPlace: InstallPlace) => unknown;
}

export function PlaceChips({ places = INSTALL_PLACES, ...props }: PlaceChipsProps): ReactNode {
  const { t } = useTranslation();
  const options = places.map((place) => ({
    value: place,
    label: t(`common.place.${place}`),
    icon: PLACE_ICONS[place],
  }));
  return <RadioChips options={options} isStretched {...props} />;
}
