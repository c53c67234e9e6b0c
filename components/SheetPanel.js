import { useMemo } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { FocusedInputScroller } from './FocusedInputScroller';
import { IconButton } from './IconButton';
import { MotionView } from './MotionView';
import { ScrollArea } from './ScrollArea';

const SWIPE_CLOSE_DISTANCE = 48;

/** The visible part of a `BottomSheet`, whose props it takes. */
export function SheetPanel({ title, subtitle, onClose, footer, children }) {
  const insets = useSafeAreaInsets();

  return (
    <MotionView
      animation="rise"
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
      {children ? (
        <ScrollArea style={styles.scrollArea} alwaysBounceVertical={false}>
          <View style={styles.content}>{children}</View>
          <FocusedInputScroller />
        </ScrollArea>
      ) : null}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </MotionView>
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
