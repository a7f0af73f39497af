import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../ui/Button';
import { CountBadge } from '../ui/CountBadge';
import { useUnreadMessageCount } from './useThreads';

interface ChatButtonProps extends Partial<
  Pick<ButtonProps, 'label' | 'size' | 'accessibilityLabel' | 'className'>
> {
  threadId: string;
}

export function ChatButton({ threadId, className, ...props }: ChatButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadMessageCount(threadId);
  const { label = t('chat.open'), accessibilityLabel = label } = props;
  return (
    <View className={className}>
      <Button
        label={label}
        icon="message-circle"
        variant="secondary"
        size={props.size}
        className="grow"
        accessibilityLabel={
          count > 0
            ? t('common.withNewCount', { label: accessibilityLabel, number: count })
            : accessibilityLabel
        }
        onPress={() => navigation.navigate('Chat', { threadId })}
      />
      <CountBadge count={count} />
    </View>
  );
}
