import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '@/src/components/account/LanguagePicker';
import { ProfileRows } from '@/src/components/account/ProfileRows';
import { SignOutButton } from '@/src/components/account/SignOutButton';
import { LeaveShopButton } from '@/src/components/members/LeaveShopButton';
import { NoticeSettings } from '@/src/components/notices/NoticeSettings';
import { PrivacyActions } from '@/src/components/privacy/PrivacyActions';
import { AppText } from '@/src/components/ui/AppText';
import { ListRow } from '@/src/components/ui/ListRow';
import { Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { useGoBack } from '@/src/hooks/useGoBack';
import { savePreferences, usePreferences } from '@/src/services/preferences';

// The licenses of the ZIP table and the outline map require this credit.
const DATA_SOURCES = 'GeoNames (CC BY 4.0), © OpenStreetMap contributors (ODbL), US Census Bureau';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const otherMode = usePreferences(({ mode }) => (mode === 'fitter' ? 'customer' : 'fitter'));

  function switchMode(): void {
    goBack();
    void savePreferences({ mode: otherMode });
  }

  return (
    <Screen title={t('account.title')} detail={t('account.detail')}>
      <Section title={t('account.details')}>
        <ProfileRows />
      </Section>
      <Section title={t('account.language')} action={<LanguagePicker />} />
      <NoticeSettings />
      <ListRow
        icon="repeat"
        title={t(`account.switchTo.${otherMode}`)}
        detail={t(`account.welcome.${otherMode}`)}
        onPress={switchMode}
      />
      <LeaveShopButton />
      <SignOutButton />
      <PrivacyActions />
      <AppText variant="caption" tone="muted">
        {t('account.dataCredit', { sources: DATA_SOURCES })}
      </AppText>
    </Screen>
  );
}
