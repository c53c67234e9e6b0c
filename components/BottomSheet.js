import { useMemo } from 'react';
import { Modal, PanResponder, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { MotionView } from './MotionView';
import { ScrollArea } from './ScrollArea';
import { ToastHost } from './toast';

const SWIPE_CLOSE_DISTANCE = 48;

/**
 * A modal sheet that stays above the keyboard. Its children are mounted only while it is visible.
 *
 * @param {object} props
 * @param {() => void} props.onClose Called by the close button, the backdrop, a downward swipe on
 *   the title and Android's back button.
 * @param {import('react').ReactNode} [props.footer] Buttons pinned below the scrolling children.
 */
export function BottomSheet({ isVisible = true, ...sheetProps }) {
  return isVisible ? <VisibleSheet {...sheetProps} /> : null;
}

function VisibleSheet({ title, subtitle, onClose, footer, children }) {
  const insets = useSafeAreaInsets();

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
        <MotionView
          animation="rise"
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
          {children ? (
            <ScrollArea style={styles.scrollArea} alwaysBounceVertical={false}>
              <View style={styles.content}>{children}</View>
            </ScrollArea>
          ) : null}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </MotionView>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

function SheetHeader({ title, subtitle, onClose }) {
  const swipeResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_event, { dy }) => {
          if (dy > SWIPE_CLOSE_DISTANCE) onClose();
        },
      }),
    [onClose],
  );

  return (
    <View style={styles.header} {...swipeResponder.panHandlers}>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText color={COLORS.textSecondary} numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="x" label="Close" onPress={onClose} style={styles.closeButton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrim: { backgroundColor: COLORS.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  header: {
    gap: SPACING.md,
    paddingTop: 10,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xs,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.divider,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  titles: { flex: 1 },
  closeButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
  scrollArea: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
