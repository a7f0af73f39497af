import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { memberCalls } from '@/domain/members/calls';
import { formatInviteCode } from '@/domain/members/invite';
import { callServer } from '@/src/api/call-server';
import { InviteScanner } from '@/src/components/members/InviteScanner';
import { ErrorAlert } from '@/src/components/ui/Alert';
import { Button } from '@/src/components/ui/Button';
import { FormTextField } from '@/src/components/ui/FormFields';
import { Screen } from '@/src/components/ui/Screen';
import { showToast } from '@/src/components/ui/Toast';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { savePreferences } from '@/src/services/preferences';
import { useIsFitterHome } from '../navigation/access';

function JoinForm({ initialCode }: { initialCode: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFitterHome = useIsFitterHome();
  const [hasJoined, setHasJoined] = useState(false);
  const form = useZodForm(memberCalls.joinShop.input, { code: initialCode });

  const join = useFormAction(form, async ({ code }) => {
    const { shopName } = await callServer('joinShop', { code });
    await savePreferences({ mode: 'fitter' });
    showToast(t('office.join.joined', { shopName }));
    setHasJoined(true);
  });
  // Today becomes a route only once the profile with the new shop has arrived.
  useEffect(() => {
    if (hasJoined && isFitterHome) navigation.reset({ routes: [{ name: 'FitterTabs' }] });
  }, [hasJoined, isFitterHome, navigation]);

  function joinWithScannedCode(code: string): void {
    form.setValue('code', formatInviteCode(code));
    void join.run();
  }

  return (
    <Screen
      eyebrow={t('office.connect.title')}
      title={t('office.join.title')}
      detail={t('office.join.detail')}
      footer={
        <>
          <ErrorAlert error={join.error} />
          <Button
            label={t('office.join.submit')}
            icon="log-in"
            isPending={join.isPending || hasJoined}
            onPress={join.run}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('office.join.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        onSubmitEditing={() => join.run()}
      />
      {!initialCode && <InviteScanner onScan={joinWithScannedCode} />}
    </Screen>
  );
}

export function JoinShopScreen({
  route,
}: StaticScreenProps<{ code?: string } | undefined>): ReactNode {
  const code = route.params?.code ?? '';
  return <JoinForm key={code} initialCode={code} />;
}
