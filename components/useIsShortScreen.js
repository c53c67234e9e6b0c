import { useWindowDimensions } from 'react-native';

const TALL_SCREEN_MIN_HEIGHT = 760;

/** True on a phone whose content needs the room that tall headers and illustrations take. */
export function useIsShortScreen() {
  return useWindowDimensions().height < TALL_SCREEN_MIN_HEIGHT;
}
