import { useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../constants/theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { createRetryAction, Notice } from './Notice';
import { ListSkeleton } from './Skeleton';
import { LoadErrorCard, StateCard } from './StateCard';
import { useRefreshControl } from './useRefreshControl';

const NO_ITEMS = [];
// About one screen of the shortest rows. More are mounted after the first paint, in batches.
const INITIAL_ROW_COUNT = 7;
const BATCH_ROW_COUNT = 5;
// Past this offset, a row that is added or removed above must not move the rows in view.
const MIN_ANCHORED_OFFSET = 400;
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

/**
 * A virtualized list with its loading, empty, no-matches, error and offline states. Keep
 * `renderItem` stable and its rows in `memo`, so that a new page renders only the new rows.
 *
 * @param {object} props Other props are passed to `FlatList`. Items are keyed by `id`.
 * @param {string} props.subject Completes "Couldn't load …", such as "your leads".
 * @param {boolean} [props.isLoading] The first page is loading.
 * @param {{ code?: string } | null} [props.error] The last failure. Loaded items stay visible.
 * @param {() => Promise<unknown>} props.onRefresh Called by pull to refresh and by Retry.
 * @param {boolean} [props.isFetchNextPageError] `error` belongs to the next page.
 * @param {object} props.emptyState `StateCard` props for a list with no items and no filters.
 * @param {import('react').ReactNode} [props.header] Notices and filters, shown in every state.
 */
export function PagedList({
  items = NO_ITEMS,
  subject,
  isLoading = false,
  error,
  onRefresh,
  hasNextPage = false,
  isFetchingNextPage = false,
  isFetchNextPageError = false,
  onLoadMore,
  emptyState,
  hasFilters = false,
  onClearFilters,
  header,
  hasFloatingButton = false,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [isAnchored, setIsAnchored] = useState(false);
  const paddingBottom = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.lg + insets.bottom;
  const hasRefreshFailed = Boolean(error) && items.length > 0 && !isFetchNextPageError;
  const canLoadMore = hasNextPage && !isFetchingNextPage && !isFetchNextPageError;

  function renderHeader() {
    if (!header && !hasRefreshFailed) return null;
    return (
      <View style={styles.header}>
        {header}
        {hasRefreshFailed && (
          <RetryNotice message={`Couldn't refresh ${subject}.`} onRetry={onRefresh} />
        )}
        {/* Adds a gap before the first row, but only if `header` rendered something. */}
        <View />
      </View>
    );
  }

  function renderPlaceholder() {
    if (error)
      return <LoadErrorCard error={error} subject={subject} onRetry={onRefresh} isCollapsible />;
    if (isLoading) return <ListSkeleton />;
    if (hasFilters)
      return <StateCard variant="noMatches" action={{ onPress: onClearFilters }} isCollapsible />;
    return <StateCard isCollapsible {...emptyState} />;
  }

  function renderFooter() {
    if (isFetchingNextPage) {
      return (
        <ActivityIndicator aria-label="Loading more" color={COLORS.link} style={styles.spinner} />
      );
    }
    if (isFetchNextPageError)
      return <RetryNotice message="Couldn't load more." onRetry={onLoadMore} />;
    return null;
  }

  return (
    <FlatList
      data={items}
      ListHeaderComponent={renderHeader()}
      ListEmptyComponent={<View>{renderPlaceholder()}</View>}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      ItemSeparatorComponent={RowSeparator}
      refreshControl={refreshControl}
      onEndReached={canLoadMore ? () => onLoadMore() : undefined}
      onEndReachedThreshold={1}
      onScroll={(event) => setIsAnchored(event.nativeEvent.contentOffset.y > MIN_ANCHORED_OFFSET)}
      maintainVisibleContentPosition={isAnchored ? SCROLL_ANCHOR : undefined}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={7}
      // Mounted rows then render again only when their item or `renderItem` changes.
      strictMode
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

// Not the container's `gap`: when the edge of its window falls between two rows, FlatList mounts
// every remaining row. A separator counts as part of its row.
function RowSeparator() {
  return <View style={styles.separator} />;
}

function RetryNotice({ message, onRetry }) {
  return <Notice tone="warning" message={message} action={createRetryAction(onRetry)} />;
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md },
  separator: { height: SPACING.md },
  footer: { marginTop: SPACING.md },
  spinner: { padding: SPACING.md },
});
