import { Children, createContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';

// The narrowest window, at normal text size, in which a date and a mobile fit side by side.
const MIN_WINDOW_WIDTH = 384;

/** True inside a `FieldRow` whose fields are side by side. */
export const HalfWidthContext = createContext(false);

/** Puts two fields side by side, and stacks them on a narrow phone or with large text. */
export function FieldRow({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WINDOW_WIDTH;

  return (
    <HalfWidthContext value={!isStacked}>
      <View style={isStacked ? styles.stack : styles.row}>
        {Children.map(
          children,
          (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
        )}
      </View>
    </HalfWidthContext>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
});
