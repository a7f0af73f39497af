import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { colors, COLUMN_CLASSES } from '@/src/constants/theme';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useIsWide } from '@/src/hooks/useIsWide';
import { BackButton } from './BackButton';
import { OfflineBanner } from './Banner';
import { Logo } from './Logo';
import { DetailPaneContext, TabActionsContext } from './screen-context';

export interface ScreenFrameProps {
  /** Shown in the top bar, on a screen with no room for a header. */
  heading?: ReactNode;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Replaces the plain offline banner. */
  banner?: ReactNode;
  /** Pinned at the bottom, in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
}

function TopBar({ heading, actions, onBack }: ScreenFrameProps): ReactNode {
  const goBack = useGoBack();
  const tabActions = use(TabActionsContext);
  const isDetailPane = use(DetailPaneContext);
  const leadingItem = tabActions ? <Logo /> : <BackButton onPress={onBack ?? goBack} />;
  return (
    <View className={`min-h-16 flex-row items-center gap-2 py-2.5 ${COLUMN_CLASSES}`}>
      {!isDetailPane && leadingItem}
      <View className="flex-1">{heading}</View>
      {actions}
      {!isDetailPane && tabActions}
    </View>
  );
}

/** A screen's safe area, top bar and footer, around content that handles its own scrolling. */
export function ScreenFrame({
  heading,
  actions,
  banner = <OfflineBanner />,
  footer,
  onBack,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactNode {
  const isWide = useIsWide();
  const isAboveTabBar = use(TabActionsContext) !== null && !isWide;
  const edges: Edge[] = isAboveTabBar
    ? ['top', 'left', 'right']
    : ['top', 'left', 'right', 'bottom'];
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so it pads as iOS does.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaView edges={edges} style={{ flex: 1 }}>
        <TopBar heading={heading} actions={actions} onBack={onBack} />
        {!use(DetailPaneContext) && banner}
        <View className="flex-1">{children}</View>
        {footer ? (
          <View className="border-t border-border bg-page py-3">
            <View className={`gap-2.5 ${COLUMN_CLASSES}`}>{footer}</View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
