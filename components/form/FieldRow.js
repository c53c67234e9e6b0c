import { Children, createContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { FieldMessage, SetFieldErrorsContext } from './Field';

// The narrowest window, at normal text size, in which a date and a mobile fit side by side.
const MIN_WINDOW_WIDTH = 384;

/** True inside a `FieldRow` whose fields are side by side. */
export const HalfWidthContext = createContext(false);

/**
 * Puts two fields side by side, with their errors at full width below both. On a narrow phone or
 * with large text, it stacks them.
 */
export function FieldRow({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WINDOW_WIDTH;
  const [errors, setErrors] = useState({});

  return (
    <HalfWidthContext value={!isStacked}>
      <SetFieldErrorsContext value={isStacked ? null : setErrors}>
        <View style={styles.container}>
          <View style={isStacked ? styles.stack : styles.row}>
            {Children.map(
              children,
              (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
            )}
          </View>
          {!isStacked &&
            Object.entries(errors).map(([label, error]) => (
              <FieldMessage key={label} error={error} />
            ))}
        </View>
      </SetFieldErrorsContext>
    </HalfWidthContext>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
});
