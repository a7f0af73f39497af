import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callServer } from '@/src/api/call-server';
import { signOut } from '@/src/auth/sign-out';
import { useProfile } from '@/src/auth/useSession';
import { useAction } from '@/src/hooks/useAction';
import { reportError } from '@/src/services/crash-reports';
import { deleteLocalData } from '@/src/services/delete-local-data';
import { saveFile } from '@/src/services/save-file';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ConfirmButton } from '../ui/Confirm';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

async function exportAccount(): Promise<void> {
  const { json } = await callServer('exportAccount', {});
  await saveFile({ name: 'lugline-data.json', mimeType: 'application/json', text: json });
}

async function deleteAccount(uid: string): Promise<void> {
  await callServer('deleteAccount', {});
  await deleteLocalData(uid).catch(reportError);
  await signOut();
}

export function PrivacyActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: uid, shopId } = useProfile();
  const exportAction = useAction(exportAccount);
  const warnings = [t('privacy.deleteMessage'), shopId && t('privacy.deleteMemberMessage')];

  return (
    <Section title={t('privacy.title')}>
      <ListRow
        icon="slash"
        title={t('chat.moderation.listTitle')}
        detail={t('chat.moderation.listDetail')}
        onPress={() => navigation.navigate('Blocked')}
      />
      <ActionButton
        label={t('privacy.export')}
        icon="download"
        variant="secondary"
        action={exportAction}
      />
      <AppText variant="detail" tone="muted">
        {t('privacy.exportDetail')}
      </AppText>
      <ConfirmButton
        label={t('privacy.delete')}
        icon="trash-2"
        title={t('privacy.deleteTitle')}
        message={warnings.filter(Boolean).join('\n\n')}
        onConfirm={() => deleteAccount(uid)}
      />
    </Section>
  );
}
