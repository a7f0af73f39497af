import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnblockButton } from '@/src/components/moderation/UnblockButton';
import { useBlocks } from '@/src/components/moderation/useBlocks';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { Pill } from '@/src/components/ui/Pill';

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('chat.moderation.listTitle')}
      detail={t('chat.moderation.listDetail')}
      source={useBlocks()}
      getKey={(block) => block.partyKeys.join()}
      renderItem={(block) => (
        <Card key={block.partyKeys.join()}>
          <AppText variant="large" isBold>
            {block.targetName}
          </AppText>
          {block.owner.type === 'shop' && <Pill label={t('chat.moderation.byShop')} />}
          <UnblockButton block={block} />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon="slash"
          title={t('chat.moderation.listEmpty')}
          detail={t('chat.moderation.listEmptyDetail')}
        />
      }
    />
  );
}
