import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { AppText, BottomSheet, ErrorBoundary, showToast, ToastHost } from '../../components';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('BottomSheet', () => {
  test.each([
    ['the close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
    ['the backdrop', () => fireEvent.press(screen.getByTestId('sheet-backdrop'))],
    ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ])('closes by %s', (_title, closeSheet) => {
    const onClose = jest.fn();
    render(<BottomSheet isVisible title="Status" onClose={onClose} />);
    closeSheet();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('toast', () => {
  function Host({ isSheetVisible }) {
    return (
      <>
        <BottomSheet isVisible={isSheetVisible} title="Status" />
        <ToastHost />
      </>
    );
  }

  function showToastOverSheet() {
    render(<Host isSheetVisible={false} />);
    screen.rerender(<Host isSheetVisible />);
    act(() => showToast({ type: 'success', message: 'Saved' }));
  }

  test('shows over an open sheet', () => {
    showToastOverSheet();
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });

  test('stays when its sheet closes', () => {
    showToastOverSheet();
    screen.rerender(<Host isSheetVisible={false} />);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('does not return with the closing sheet after it expired', () => {
    showToastOverSheet();
    act(() => jest.advanceTimersByTime(10_000));
    screen.rerender(<Host isSheetVisible={false} />);
    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('ErrorBoundary', () => {
  function renderFailedChild(onError) {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const getText = jest.fn(() => {
      throw new Error('render failed');
    });
    const Child = () => <AppText>{getText()}</AppText>;
    render(
      <ErrorBoundary onError={onError}>
        <Child />
      </ErrorBoundary>,
    );
    return getText;
  }

  test('reports a render error', () => {
    const onError = jest.fn();
    renderFailedChild(onError);
    expect(onError).toHaveBeenCalledWith(new Error('render failed'));
  });

  test('mounts its children again on Try again', () => {
    renderFailedChild().mockReturnValue('Dashboard');
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('Dashboard')).toBeOnTheScreen();
  });
});
