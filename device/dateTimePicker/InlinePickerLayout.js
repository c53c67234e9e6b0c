import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../constants/theme';

/** Centres a picker above its Cancel and Done buttons. */
export function InlinePickerLayout({ children, onCancel, onDone }) {
  return (
    <View style={styles.container}>
      <View style={styles.picker}>{children}</View>
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.action} />
        <Button label="Done" onPress={onDone} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  picker: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
