import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../constants/theme';

/** Centres a picker above its Cancel and Done buttons. */
export function InlinePickerLayout({ children, onCancel, onDone }) {
  return (
    <View style={styles.container}>
      <View style={styles.picker}>{children}</View>
      <View style={styles.actions}>
        <Button title="Cancel" variant="outline" onPress={onCancel} style={styles.action} />
        <Button title="Done" onPress={onDone} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  picker: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
