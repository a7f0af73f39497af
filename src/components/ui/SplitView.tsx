import { Activity, memo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/src/hooks/useIsWide';
import { AppText } from './AppText';
import { LogoMark } from './Logo';
import { DetailPaneContext, HiddenPaneContext } from './screen-context';

interface DetailSelection<Id> {
  /** Always null on a phone. */
  selectedId: Id | null;
  openDetail: (id: Id) => void;
}

/** On a tablet, selects a row for the detail pane, `defaultId` at first. On a phone, navigates to it. */
export function useDetailSelection<Id>(
  navigateToDetail: (id: Id) => void,
  defaultId: Id | null = null,
): DetailSelection<Id> {
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<Id | null>(null);
  // The first default is kept, so that a new first row does not replace the detail being read.
  if (selectedId === null && defaultId !== null) setSelectedId(defaultId);
  return isWide
    ? { selectedId, openDetail: setSelectedId }
    : { selectedId: null, openDetail: navigateToDetail };
}

interface SplitViewProps extends PropsWithChildren {
  detail: ReactNode;
  /** Shown while there is no `detail`. */
  placeholder: string;
  /** Hides `placeholder`, which asks the user to choose a row. */
  isListEmpty?: boolean;
}

function DetailPane({
  detail,
  placeholder,
  isListEmpty,
}: SplitViewProps & { isHidden: boolean }): ReactNode {
  if (detail) return <DetailPaneContext value>{detail}</DetailPaneContext>;
  return (
    <View className="flex-1 items-center justify-center gap-4 p-8">
      <LogoMark size={56} />
      {!isListEmpty && (
        <AppText tone="muted" className="text-center">
          {placeholder}
        </AppText>
      )}
    </View>
  );
}

// A hidden pane keeps its last detail, so that rotating a small tablet loses nothing typed there.
const RetainedDetailPane = memo(DetailPane, (_previous, next) => next.isHidden);

/** Shows its children, a list, alone on a phone and beside `detail` on a tablet. */
export function SplitView({ detail, children, ...paneProps }: SplitViewProps): ReactNode {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row bg-page">
      <View className={isWide ? 'w-[45%] min-w-[320px] max-w-md' : 'flex-1'}>{children}</View>
      <HiddenPaneContext value={!isWide}>
        <Activity mode={isWide ? 'visible' : 'hidden'}>
          <View className="w-px bg-border" />
          <View className="flex-1">
            <RetainedDetailPane detail={isWide && detail} isHidden={!isWide} {...paneProps} />
          </View>
        </Activity>
      </HiddenPaneContext>
    </View>
  );
}
