import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '../constants/theme';

function createEntrance(from, to) {
  return {
    animationName: { from, to },
    animationDuration: DURATIONS_MS.medium,
    animationTimingFunction: 'ease-out',
  };
}

function createSlide(axis, distance) {
  return createEntrance(
    { opacity: 0, transform: [{ [axis]: distance }] },
    { opacity: 1, transform: [{ [axis]: 0 }] },
  );
}

const ANIMATIONS = {
  fade: createEntrance({ opacity: 0 }, { opacity: 1 }),
  forward: createSlide('translateX', 24),
  backward: createSlide('translateX', -24),
  rise: createEntrance({ transform: [{ translateY: 320 }] }, { transform: [{ translateY: 0 }] }),
  zoom: createEntrance(
    { opacity: 0, transform: [{ scale: 0.6 }] },
    { opacity: 1, transform: [{ scale: 1 }] },
  ),
  grow: createEntrance({ transform: [{ scaleX: 0 }] }, { transform: [{ scaleX: 1 }] }),
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.7 } },
    animationDuration: DURATIONS_MS.pulse,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
};

/**
 * A view that plays `animation` on the UI thread when it mounts, unless the system asks for
 * reduced motion. Change its `key` to play it again.
 *
 * @param {{ animation: keyof ANIMATIONS }} props Other props are passed to the view.
 */
export function MotionView({ animation, style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[style, !isMotionReduced && ANIMATIONS[animation]]} {...viewProps} />
  );
}
