import { createContext, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../constants/theme';

/** Provides `scrollToView(view)` of the nearest `ScrollArea`; null outside one. */
export const ScrollToViewContext = createContext(null);

/**
 * A scroll view whose descendants can scroll themselves into view, as an invalid field does.
 *
 * @param {object} props Other props are passed to `component`.
 * @param {import('react').ElementType} [props.component] `ScrollView` or a compatible component.
 */
export function ScrollArea({ component: Component = ScrollView, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  const scrollToView = useCallback(
    (view) => {
      view.measureLayout(contentRef.current, (_left, top) => {
        const y = Math.max(0, top - SPACING.xxl);
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  return (
    <ScrollToViewContext value={scrollToView}>
      <Component ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
        <View ref={contentRef} collapsable={false}>
          {children}
        </View>
      </Component>
    </ScrollToViewContext>
  );
}
