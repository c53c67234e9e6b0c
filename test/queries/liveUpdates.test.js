import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { subscribeToChanges } from '../../queries/liveUpdates';
import { createQueryClient } from '../../queries/queryClient';
import { createObservable } from '../../utils/observable';
import { registerCleanup } from '../support/cleanup';

const RESPONSE_DELAY_MS = 200;

beforeEach(() => {
  jest.useFakeTimers();
  registerCleanup(() => jest.useRealTimers());
});

/** Loads a query whose data is the number of changes that the server had at the request. */
async function observeQuery({ scope = 'me' } = {}) {
  const queryClient = createQueryClient();
  const lastChange = createObservable(null);
  let changeCount = 0;
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, changeCount)),
  );
  const options = { queryKey: ['dashboard', { scope }], queryFn };
  const observer = new QueryObserver(queryClient, options);
  registerCleanup(observer.subscribe(() => {}));
  registerCleanup(subscribeToChanges({ lastChange }, queryClient));
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  queryFn.mockClear();

  return {
    queryFn,
    observer,
    setVisible: (enabled) => observer.setOptions({ ...options, enabled }),
    publishChange({ isOwn = true } = {}) {
      changeCount += 1;
      lastChange.setValue({ isOwn });
    },
  };
}

const finishRefetches = () => jest.advanceTimersByTimeAsync(5000);

test('a burst of 100 events causes at most 3 refetches, and the last has every change', async () => {
  const { queryFn, observer, publishChange } = await observeQuery();

  for (let index = 0; index < 100; index += 1) {
    publishChange();
    await jest.advanceTimersByTimeAsync(20);
  }
  await finishRefetches();

  expect(queryFn.mock.calls.length).toBeLessThanOrEqual(3);
  expect(observer.getCurrentResult().data).toBe(100);
});

test('a change during a request causes another request', async () => {
  const { observer, publishChange } = await observeQuery();
  observer.refetch();

  publishChange();
  await finishRefetches();

  expect(observer.getCurrentResult().data).toBe(1);
});

test.each([
  ['me', 0],
  ['branch', 1],
])("a colleague's change refetches a query of scope %s %i times", async (scope, expectedCount) => {
  const { queryFn, publishChange } = await observeQuery({ scope });

  publishChange({ isOwn: false });
  await finishRefetches();

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

test('a query out of view is refetched only when it returns', async () => {
  const { queryFn, setVisible, publishChange } = await observeQuery();
  setVisible(false);
  publishChange();
  await finishRefetches();
  expect(queryFn).not.toHaveBeenCalled();

  setVisible(true);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

describe('a branch list with 4 pages', () => {
  const PAGE_COUNT = 4;

  async function observeList() {
    const queryClient = createQueryClient();
    const lastChange = createObservable(null);
    const queryFn = jest.fn(async () => ({}));
    const observer = new InfiniteQueryObserver(queryClient, {
      queryKey: ['leadList', { scope: 'branch' }],
      queryFn,
      initialPageParam: 0,
      getNextPageParam: (_page, pages) => pages.length,
    });
    registerCleanup(observer.subscribe(() => {}));
    registerCleanup(subscribeToChanges({ lastChange }, queryClient));
    for (let index = 0; index < PAGE_COUNT; index += 1) await observer.fetchNextPage();
    queryFn.mockClear();
    return { queryFn, observer, lastChange };
  }

  test("is only marked stale by a colleague's change", async () => {
    const { queryFn, observer, lastChange } = await observeList();

    lastChange.setValue({ isOwn: false });
    await finishRefetches();

    expect(queryFn).not.toHaveBeenCalled();
    expect(observer.getCurrentResult().isStale).toBe(true);
  });

  test("is refetched after the agent's own change", async () => {
    const { queryFn, lastChange } = await observeList();

    lastChange.setValue({ isOwn: true });
    await finishRefetches();

    expect(queryFn).toHaveBeenCalledTimes(PAGE_COUNT);
  });
});
