import { StyleSheet, View } from 'react-native';

import { TONES } from '../constants/theme';
import { Icon } from './Icon';

/** A decorative tinted square that holds `icon`, or else `children`. */
export function IconTile({ icon, tone = 'info', size = 38, children }) {
  const { text, fill } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.32, backgroundColor: fill };

  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {icon ? <Icon name={icon} size={Math.round(size * 0.47)} color={text} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
