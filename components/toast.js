import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLORS, DURATIONS_MS, RADII, SHADOWS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const TOAST_TYPES = {
  success: { icon: 'check', tone: 'success', durationMs: 3000 },
  info: { icon: 'info', tone: 'info', durationMs: 4000 },
  error: { icon: 'alert-circle', tone: 'danger', durationMs: 6000 },
};

let visibleToast = null;

function presentToast(toast) {
  Toast.show({
    type: toast.type,
    text1: toast.message,
    visibilityTime: TOAST_TYPES[toast.type].durationMs,
    onShow: () => {
      visibleToast = toast;
    },
    onHide: () => {
      if (visibleToast === toast) visibleToast = null;
    },
  });
}

// A toast shown just before its sheet closes would otherwise unmount with the sheet's host.
function moveToastToNextHost() {
  const toast = visibleToast;
  visibleToast = null;
  if (toast) presentToast(toast);
}

/** @param {{ type?: 'success' | 'info' | 'error', message: string }} toast */
export function showToast({ type = 'info', message }) {
  presentToast({ type, message });
  AccessibilityInfo.announceForAccessibility(message);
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

/** Mount once after the navigator. Each sheet mounts its own, and the newest host is used. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useEffect(() => moveToastToNextHost, []);

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.sm}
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
    // The toast covers the header's buttons, which must stay usable.
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
