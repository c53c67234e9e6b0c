import { useContext, useEffect } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ScrollToViewContext } from './ScrollArea';

/**
 * Scrolls the enclosing `ScrollArea` to the focused input once the keyboard has opened. iOS keeps
 * the scroll offset when the keyboard shrinks the area, which can leave the input out of view.
 */
export function FocusedInputScroller() {
  const scrollToView = useContext(ScrollToViewContext);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) scrollToView(input);
    });
    return () => subscription.remove();
  }, [scrollToView]);

  return null;
}
