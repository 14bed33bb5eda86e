import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type ListRenderItem } from 'react-native';

import type { PagedList } from '../../hooks/usePagedList';
import { usePalette } from '../../theme/PaletteProvider';
import { Button } from './Button';
import { Column } from './Layout';
import { QueryContent } from './QueryContent';
import { ScreenFrame, useContentLayout } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const FLOATING_BUTTON_SPACE = 72;

type Props<Item> = ScreenHeaderProps & {
  list: PagedList<Item>;
  renderItem: ListRenderItem<Item>;
  emptyState: ReactElement;
  /** Replaces the standard header. */
  header?: ReactNode;
  floatingButton?: ReactNode;
  /** Shown between the header and the list. */
  children?: ReactNode;
};

function getItemKey(item: { id: string }): string {
  return item.id;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A screen around a paged, virtualized list, with its loading, empty and failed states. */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  header,
  floatingButton,
  children,
  ...headerProps
}: Props<Item>): ReactNode {
  const { link } = usePalette();
  const { columnStyle, bottomInset } = useContentLayout();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void list.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (list.hasNextPage) void list.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ScreenFrame title={headerProps.title}>
      {/* Before the list, so that the keyboard reaches it without passing every item. */}
      {floatingButton ? (
        <View style={[columnStyle, styles.floatingArea, { bottom: bottomInset }]}>
          {floatingButton}
        </View>
      ) : null}
      <FlatList
        data={list.data}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        initialNumToRender={6}
        windowSize={5}
        maxToRenderPerBatch={3}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refreshList} tintColor={link} />
        }
        contentContainerStyle={[
          columnStyle,
          { paddingBottom: bottomInset + (floatingButton ? FLOATING_BUTTON_SPACE : 0) },
        ]}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={
          <Column style={styles.listHeader}>
            {header ?? <ScreenHeader {...headerProps} />}
            {children}
          </Column>
        }
        ListEmptyComponent={<QueryContent query={list}>{() => emptyState}</QueryContent>}
        ListFooterComponent={
          list.hasNextPage ? (
            <Button
              label="Show more"
              variant="text"
              isBusy={list.isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: 20, paddingBottom: 16 },
  separator: { height: 12 },
  floatingArea: {
    position: 'absolute',
    zIndex: 1,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
