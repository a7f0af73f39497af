import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { colors, COLUMN_CLASSES } from '@/src/constants/theme';
import { useAction } from '@/src/hooks/useAction';
import type { LiveList } from '@/src/hooks/useLive';
import { useRouteTitle } from '@/src/hooks/useRouteTitle';
import { ErrorAlert } from './Alert';
import { Loaded } from './Loaded';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ListScreenProps<Item> extends ScreenFrameProps, Partial<ScreenHeaderProps> {
  source: LiveList<Item>;
  /** Rows are recycled: a row with state of its own needs a `key`. */
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  /** Lets rows of different shapes be recycled apart. */
  getItemType?: (item: Item) => string;
  /** Shown between the title and the rows. */
  header?: ReactNode;
  emptyState: ReactNode;
}

// A row that arrives at the top must come into view.
const SCROLL_ANCHORING = { disabled: true };

/** A screen that is one long list, with its loading, error and empty states, paging and refresh. */
export function ListScreen<Item>({
  eyebrow,
  title,
  detail,
  source,
  renderItem,
  getKey,
  getItemType,
  header,
  emptyState,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  useRouteTitle(title);
  const refresh = useAction(() => source.retry());
  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        data={source.data ?? []}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={({ item, index }) => (
          <View className={`pb-3 ${COLUMN_CLASSES}`}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <View className={`gap-4 pb-4 pt-1 ${COLUMN_CLASSES}`}>
            {title ? <ScreenHeader eyebrow={eyebrow} title={title} detail={detail} /> : null}
            {header}
            {source.data && <ErrorAlert error={source.error} onRetry={source.retry} />}
          </View>
        }
        ListEmptyComponent={
          <View className={COLUMN_CLASSES}>
            <Loaded source={source}>{() => emptyState}</Loaded>
          </View>
        }
        ListFooterComponent={<View className="h-5" />}
        onEndReached={source.loadMore}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.run}
            tintColor={colors.accent}
            colors={[colors.accent]}
          />
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
      />
    </ScreenFrame>
  );
}
