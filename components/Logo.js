import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { COLORS } from '../constants/theme';

/** The decorative mark of assets/logo.svg: a doorway with a check. */
export function Logo({ size = 72 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={22} fill={COLORS.accent} />
        <G fill="none" stroke={COLORS.primary} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M20 55V33a16 16 0 0 1 32 0v22" strokeWidth={6} />
          <Path d="m29 39 5.5 5.5L44 33" strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}
