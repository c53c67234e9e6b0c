import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLORS, DURATIONS_MS, RADII, SHADOWS, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const TOAST_TYPES = {
  success: { icon: 'check', tone: 'success', durationMs: 3000 },
  info: { icon: 'info', tone: 'info', durationMs: 4000 },
  error: { icon: 'alert-circle', tone: 'danger', durationMs: 6000 },
};

// Clears the header's title row, which holds the back button.
const TOP_OFFSET = SPACING.md + SIZES.touchTarget + SPACING.sm;

/** The `setIsActive` function of each mounted host, oldest first. */
const hosts = [];
let visibleToast = null;

function presentToast(toast) {
  visibleToast = hosts.length > 0 ? toast : null;
  Toast.show({
    type: toast.type,
    text1: toast.message,
    visibilityTime: TOAST_TYPES[toast.type].durationMs,
    onHide: () => {
      if (visibleToast === toast) visibleToast = null;
    },
  });
}

/** @param {{ type?: 'success' | 'info' | 'error', message: string }} toast */
export function showToast({ type = 'info', message }) {
  presentToast({ type, message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  visibleToast = null;
  Toast.hide();
}

function renderToast({ type, text1, isVisible }) {
  if (!isVisible) return null;
  const { icon, tone } = TOAST_TYPES[type];

  return (
    <View accessible role="alert" style={styles.toast}>
      <IconTile icon={icon} tone={tone} size={32} />
      <AppText variant="value" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };
const SLIDE_ANIMATION = { type: 'timing', duration: DURATIONS_MS.short };
const NO_ANIMATION = { type: 'timing', duration: 0 };

function activateNewestHost() {
  hosts.forEach((setIsActive, index) => setIsActive(index === hosts.length - 1));
  if (hosts.length === 0) visibleToast = null;
}

/**
 * Mount once after the navigator; `SheetHost` mounts another. Only the newest host renders, because
 * the library would use whichever rendered last, even one that a sheet covers.
 */
export function ToastHost() {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    hosts.push(setIsActive);
    activateNewestHost();
    return () => {
      hosts.splice(hosts.indexOf(setIsActive), 1);
      activateNewestHost();
    };
  }, []);

  return isActive ? <ActiveToastHost /> : null;
}

function ActiveToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  // Continues the toast of the previous host, such as one shown just before its sheet closed.
  useEffect(() => {
    if (visibleToast) presentToast(visibleToast);
  }, []);

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.notice,
    backgroundColor: COLORS.card,
    ...SHADOWS.floating,
    // The controls that the toast covers must stay usable.
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
