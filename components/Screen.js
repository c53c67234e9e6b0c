import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../constants/theme';
import { ScrollArea } from './ScrollArea';
import { SheetHost } from './SheetHost';
import { useIsShortScreen } from './useIsShortScreen';
import { useRefreshControl } from './useRefreshControl';

// Room below the caret for the rest of the input and a two-line error.
const FOCUSED_FIELD_CLEARANCE = 64;

const ActionBarHeightContext = createContext(0);
const SetActionBarHeightContext = createContext(() => {});

/** The page. Its children are a `ScreenHeader`, a `ScreenBody` or `PagedList`, and an `ActionBar`. */
export function Screen({ style, children }) {
  const [actionBarHeight, setActionBarHeight] = useState(0);

  return (
    <SetActionBarHeightContext value={setActionBarHeight}>
      <ActionBarHeightContext value={actionBarHeight}>
        <View style={[styles.screen, style]}>
          <SheetHost>{children}</SheetHost>
        </View>
      </ActionBarHeightContext>
    </SetActionBarHeightContext>
  );
}

/**
 * Scrolling content that keeps the focused field and its error above the keyboard and action bar.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] A tall `ScreenHeader` that scrolls away.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 */
export function ScreenBody({ header, onRefresh, children }) {
  const insets = useSafeAreaInsets();
  const actionBarHeight = useContext(ActionBarHeightContext);
  const refreshControl = useRefreshControl(
    onRefresh,
    header && { tintColor: COLORS.onHeader, progressViewOffset: insets.top },
  );
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = SPACING.lg + (actionBarHeight > 0 ? 0 : insets.bottom);

  return (
    <View style={styles.body}>
      {header && <View style={[StyleSheet.absoluteFill, styles.overscrollBackground]} />}
      <ScrollArea
        component={KeyboardAwareScrollView}
        bottomOffset={actionBarHeight + FOCUSED_FIELD_CLEARANCE}
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}
        tabIndex={0}
        onScroll={
          header ? (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0) : undefined
        }
      >
        {header}
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </ScrollArea>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </View>
  );
}

/** A `ScreenBody` whose tall `header` is pinned, except on a short screen, where it scrolls away. */
export function DetailBody({ header, ...bodyProps }) {
  const isShortScreen = useIsShortScreen();

  return (
    <>
      {!isShortScreen && header}
      <ScreenBody header={isShortScreen ? header : undefined} {...bodyProps} />
    </>
  );
}

/**
 * The screen's next action, pinned at the bottom and above the keyboard.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.secondary] A narrow button before `children`.
 */
export function ActionBar({ secondary, children }) {
  const insets = useSafeAreaInsets();
  const setActionBarHeight = useContext(SetActionBarHeightContext);
  const [height, setHeight] = useState(0);

  useLayoutEffect(() => {
    setActionBarHeight(height);
    return () => setActionBarHeight(0);
  }, [height, setActionBarHeight]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.actionBar, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.actions} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {secondary}
        <View style={styles.mainActions}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  body: { flex: 1 },
  // Shows above a scrolling header while iOS bounces, which its pull to refresh depends on.
  overscrollBackground: { bottom: '50%', backgroundColor: COLORS.primary },
  scrollContent: { flexGrow: 1, backgroundColor: COLORS.page },
  content: { gap: SPACING.md, padding: SPACING.lg },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: COLORS.primary,
  },
  actionBar: { borderTopWidth: 1, borderTopColor: COLORS.divider, backgroundColor: COLORS.card },
  actions: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  mainActions: { flex: 1, gap: SPACING.sm },
});
