import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { AppText, PagedList } from '../../components';

const ITEMS = [{ id: '1', fullName: 'Kavya' }];
const SERVER_ERROR = { code: 'internal_error' };

function renderList(props) {
  render(
    <PagedList
      subject="your leads"
      emptyState={{ title: 'No leads yet' }}
      renderItem={({ item }) => <AppText>{item.fullName}</AppText>}
      {...props}
    />,
  );
}

function scrollToEnd() {
  screen.UNSAFE_getByType(FlatList).props.onEndReached?.();
}

// FlatList schedules batches of rows on timers.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows a skeleton while the first page loads', () => {
  renderList({ isLoading: true });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  ['No leads yet', {}],
  ['No matches', { hasFilters: true }],
  ["Couldn't load your leads", { error: SERVER_ERROR, hasFilters: true }],
  ['No connection', { error: { code: 'network_error' } }],
])('without items, shows "%s" for %j', (expectedTitle, props) => {
  renderList(props);
  expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
});

test.each([
  ['Clear filters', 'onClearFilters', { hasFilters: true }],
  ['Retry', 'onRefresh', { error: SERVER_ERROR }],
  ['Retry', 'onLoadMore', { items: ITEMS, error: SERVER_ERROR, isFetchNextPageError: true }],
])('%s calls %s', (buttonName, callbackName, props) => {
  const callback = jest.fn();
  renderList({ ...props, [callbackName]: callback });
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  expect(callback).toHaveBeenCalledTimes(1);
});

test('keeps the loaded items when a refresh fails', () => {
  renderList({ items: ITEMS, error: SERVER_ERROR });
  expect(screen.getByText('Kavya')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't refresh your leads.")).toBeOnTheScreen();
});

test.each([
  [1, { hasNextPage: true }],
  [0, { hasNextPage: false }],
  [0, { hasNextPage: true, isFetchingNextPage: true }],
  [0, { hasNextPage: true, isFetchNextPageError: true }],
])('requests %i more pages at the end with %j', (expectedCallCount, props) => {
  const onLoadMore = jest.fn();
  renderList({ items: ITEMS, onLoadMore, ...props });
  scrollToEnd();
  expect(onLoadMore).toHaveBeenCalledTimes(expectedCallCount);
});
