import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { DomainError } from '@/domain/common/domain-error';
import { zipSchema } from '@/domain/geo/zip';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { getCurrentPosition } from '@/src/services/locate';
import { ErrorAlert } from '../ui/Alert';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import type { ProviderSearch } from './useProviderSearch';

export function ProviderZipField({ search }: { search: ProviderSearch }): ReactNode {
  const { t } = useTranslation();
  const { zipText, zip, area } = search;
  const [isTyping, setIsTyping] = useState(false);
  const locate = useAction(async () => {
    const nearest = await callServer('findNearestZip', await getCurrentPosition());
    if (!nearest.area) throw new DomainError('maps.errors.locationUnavailable');
    search.setZipText(nearest.area.zip);
  });

  function changeText(text: string): void {
    setIsTyping(true);
    locate.clearError();
    search.setZipText(text);
    // The number pad has no return key on iOS, and it would cover the results.
    if (zipSchema.safeParse(text).success) Keyboard.dismiss();
  }

  function getError(): string | undefined {
    if (area === null) return t('providers.search.unknownZip');
    return zipText && !zip && !isTyping ? t('validation.zipInvalid') : undefined;
  }

  return (
    <Field label={t('common.zip')}>
      <View className="flex-row gap-2">
        <TextField
          label={t('common.zip')}
          isLabelHidden
          value={zipText}
          hint={area ? `${area.town}, ${area.state}` : undefined}
          error={getError()}
          inputMode="numeric"
          autoComplete="postal-code"
          selectTextOnFocus
          onChangeText={changeText}
          onBlur={() => setIsTyping(false)}
          className="flex-1"
        />
        <View className="pt-[3px]">
          <IconButton
            icon="crosshair"
            label={t('providers.search.useLocation')}
            isDisabled={locate.isPending}
            onPress={locate.run}
          />
        </View>
      </View>
      <ErrorAlert error={locate.error} />
    </Field>
  );
}
