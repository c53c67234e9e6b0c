import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ActionBar, AppText, Screen, ScreenBody, ScreenHeader } from '../../components';

function getScrollViewProps() {
  return screen.UNSAFE_getByType(ScrollView).props;
}

test('a body with a scrolling header bounces, which pull to refresh needs on iOS', () => {
  render(<ScreenBody header={<ScreenHeader title="Hi" />} onRefresh={jest.fn()} />);

  expect(getScrollViewProps().bounces).not.toBe(false);
});

describe('the offset that the body keeps above the keyboard', () => {
  function Form({ hasActionBar }) {
    return (
      <Screen>
        <ScreenBody />
        {hasActionBar && (
          <ActionBar>
            <AppText>Next</AppText>
          </ActionBar>
        )}
      </Screen>
    );
  }

  /** Returns the body's `bottomOffset` from before the action bar had a height. */
  function renderActionBar(height) {
    render(<Form hasActionBar />);
    const initialOffset = getScrollViewProps().bottomOffset;
    fireEvent(screen.getByText('Next'), 'layout', { nativeEvent: { layout: { height } } });
    return initialOffset;
  }

  test('includes the action bar', () => {
    const initialOffset = renderActionBar(76);

    expect(getScrollViewProps().bottomOffset).toBe(initialOffset + 76);
  });

  test('excludes an action bar that was removed', () => {
    const initialOffset = renderActionBar(76);

    screen.rerender(<Form hasActionBar={false} />);

    expect(getScrollViewProps().bottomOffset).toBe(initialOffset);
  });
});
