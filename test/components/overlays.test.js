import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import {
  AppText,
  BottomSheet,
  ErrorBoundary,
  Notice,
  Screen,
  showToast,
  ToastHost,
} from '../../components';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('BottomSheet', () => {
  test.each([
    ['the close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
    ['the backdrop', () => fireEvent.press(screen.getByTestId('sheet-backdrop'))],
    ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ])('closes by %s', (_title, closeSheet) => {
    const onClose = jest.fn();
    render(<BottomSheet isVisible title="Status" onClose={onClose} />, { wrapper: Screen });
    closeSheet();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('takes over the modal of the sheet that it replaces', () => {
    render(<BottomSheet key="menu" title="More actions" />, { wrapper: Screen });
    const modal = screen.UNSAFE_getByType(Modal).instance;

    screen.rerender(<BottomSheet key="delete" title="Delete this lead?" />);

    expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
    expect(screen.getByRole('heading')).toHaveTextContent('Delete this lead?');
  });

  test('scrolls to the focused input once the keyboard has opened', () => {
    const input = { measureLayout: (_ancestor, callback) => callback(0, 300) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
    render(
      <BottomSheet title="Add follow-up">
        <TextInput />
      </BottomSheet>,
      { wrapper: Screen },
    );
    const [, emitKeyboardEvent] = KeyboardEvents.addListener.mock.calls.findLast(
      ([eventName]) => eventName === 'keyboardDidShow',
    );

    emitKeyboardEvent();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 276, animated: true });
  });
});

describe('a BottomSheet inside another', () => {
  function InnerSheet() {
    const [isVisible, setIsVisible] = useState(true);
    return <BottomSheet isVisible={isVisible} title="Inner" onClose={() => setIsVisible(false)} />;
  }

  function NestedSheets({ isVisible = true }) {
    return (
      <Screen>
        <BottomSheet isVisible={isVisible} title="Outer">
          <InnerSheet />
        </BottomSheet>
      </Screen>
    );
  }

  test('opens no second modal', () => {
    render(<NestedSheets />);
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('hides the outer sheet', () => {
    render(<NestedSheets />);
    expect(screen.getByRole('heading')).toHaveTextContent('Inner');
  });

  test("returns to the outer sheet on Android's back button", () => {
    render(<NestedSheets />);
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.getByRole('heading')).toHaveTextContent('Outer');
  });

  test('closes with the outer sheet', () => {
    render(<NestedSheets />);
    screen.rerender(<NestedSheets isVisible={false} />);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

test('a danger Notice is announced on iOS, which has no live regions', () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  render(<Notice tone="danger" message="Invalid credentials" />);

  const expectedCalls = Platform.select({ ios: [['Invalid credentials']], android: [] });
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});

describe('toast', () => {
  function Host({ isSheetVisible }) {
    return (
      <>
        <Screen>
          <BottomSheet isVisible={isSheetVisible} title="Status" />
        </Screen>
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
