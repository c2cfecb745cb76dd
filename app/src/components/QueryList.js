import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { makeStyles } from '../hooks/useTheme';
import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { LoadFailure, Loading, QueryState } from './QueryState';
import { usePageStyles } from './Screen';

const idOf = (item) => String(item.id);
const itemsOf = (query) => query.items ?? query.data?.items ?? query.data ?? [];

// A row's size arrives a moment late, and FlashList throws if the list has meanwhile shrunk past that row.
function useCell(count) {
  const latest = useRef(count);
  latest.current = count;
  const [Cell] = useState(
    () =>
      function Cell({ index, onLayout, ...props }) {
        return <View {...props} onLayout={(event) => index < latest.current && onLayout(event)} />;
      },
  );
  return Cell;
}

/**
 * A long list inside `<Screen scroll={false}>`, with every state: loading, failed, `empty` (`EmptyState`
 * props), pull to refresh and paging. Items come from `query`, or are given as `items`.
 * `grouped` draws them as the rows of one card; otherwise each is its own card.
 */
export function QueryList({
  query,
  items = itemsOf(query),
  renderItem,
  grouped,
  header,
  footer,
  empty,
  onRefresh = query?.refetch,
  ...props
}) {
  const styles = useListStyles();
  const page = usePageStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const Cell = useCell(items.length);
  const emptyState = empty ? <EmptyState {...empty} /> : null;

  function renderFramed(cell) {
    const { index } = cell;
    const content = renderItem(cell);
    const edges = [index === 0 && styles.first, index === items.length - 1 && styles.last];
    return (
      <View style={[page.column, styles.item, !grouped && styles.spaced]}>
        {grouped ? (
          <View style={[styles.row, edges]}>
            {index > 0 && <Divider />}
            {content}
          </View>
        ) : (
          content
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={idOf}
      renderItem={renderFramed}
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      // Left on, rows that arrive at the top would push the list's start out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      // What a phone draws beyond the window. A browser's default is twice that.
      drawDistance={250}
      onEndReached={query?.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={header ? [page.column, page.content, styles.header] : styles.header}>{header}</View>
      }
      ListEmptyComponent={query ? <QueryState query={query}>{emptyState}</QueryState> : emptyState}
      ListFooterComponent={
        <View style={[page.column, page.content, { marginBottom: insets.bottom }]}>
          {query?.isFetchingNextPage && <Loading compact />}
          {query?.isFetchNextPageError && (
            <LoadFailure compact error={query.error} onRetry={query.loadMore} />
          )}
          {footer}
        </View>
      }
      {...pull}
      {...props}
    />
  );
}

export const useListStyles = makeStyles(({ colors, space, radius }) => ({
  header: { paddingBottom: space.md },
  item: { paddingHorizontal: space.lg },
  spaced: { paddingBottom: space.md },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
}));
