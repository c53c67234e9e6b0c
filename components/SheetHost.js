import { createContext, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../constants/theme';
import { MotionView } from './MotionView';
import { SheetPanel } from './SheetPanel';
import { ToastHost } from './toast';

/** Provides the setter of the host's open sheets: their props by id, oldest first. */
export const SetSheetsContext = createContext(null);

/**
 * Shows every `BottomSheet` among `children` in one `Modal`. When a render replaces a modal, or
 * closes two nested ones, iOS can skip one of the transitions and leave an empty modal that blocks
 * all touches.
 */
export function SheetHost({ children }) {
  const [sheetsById, setSheetsById] = useState({});
  const sheets = Object.entries(sheetsById);

  return (
    <SetSheetsContext value={setSheetsById}>
      {children}
      {sheets.length > 0 && <SheetModal sheets={sheets} />}
    </SetSheetsContext>
  );
}

function SheetModal({ sheets }) {
  const insets = useSafeAreaInsets();
  const [newestId, { title, onClose }] = sheets[sheets.length - 1];

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <MotionView animation="fade" style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.lg }]}
        />
        {/* An older sheet stays mounted, because its children may own the newest one. */}
        {sheets.map(([id, sheetProps]) => (
          <View key={id} style={id === newestId ? styles.newestSheet : styles.olderSheet}>
            <SheetPanel {...sheetProps} />
          </View>
        ))}
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrim: { backgroundColor: COLORS.scrim },
  backdrop: { flexGrow: 1 },
  newestSheet: { flexShrink: 1 },
  olderSheet: { display: 'none' },
});
