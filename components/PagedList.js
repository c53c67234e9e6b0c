import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../constants/theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Notice } from './Notice';
import { ListSkeleton } from './Skeleton';
import { LoadErrorCard, StateCard } from './StateCard';
import { useRefreshControl } from './useRefreshControl';

const NO_ITEMS = [];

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
      </View>
    );
  }

  function renderPlaceholder() {
    if (error) return <LoadErrorCard error={error} subject={subject} onRetry={onRefresh} />;
    if (isLoading) return <ListSkeleton />;
    if (hasFilters) return <StateCard variant="noMatches" action={{ onPress: onClearFilters }} />;
    return <StateCard {...emptyState} />;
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
      refreshControl={refreshControl}
      onEndReached={canLoadMore ? () => onLoadMore() : undefined}
      onEndReachedThreshold={1}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

function RetryNotice({ message, onRetry }) {
  const action = { title: 'Retry', trailingIcon: 'refresh-cw', onPress: onRetry };
  return <Notice tone="warning" message={message} action={action} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: { gap: SPACING.md },
  spinner: { padding: SPACING.md },
});
