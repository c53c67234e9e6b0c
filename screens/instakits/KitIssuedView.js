import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Icon, MotionView, playSuccessHaptic } from '../../components';
import { COLORS, GRADIENTS, MAX_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import { getFirstName } from '../../formatting';
import { KitNumberCard } from '../accounts/KitNumberCard';

const VISIBLE_DURATION_MS = 2500;
const TITLE = 'Account is active';

/** The success state. It calls `onDone` after a moment, or sooner at a press. */
export function KitIssuedView({ account, kit, onDone }) {
  const insets = useSafeAreaInsets();
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(TITLE);
    const timer = setTimeout(() => finish(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALE.bar };
  const padding = { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.md };

  return (
    <LinearGradient colors={GRADIENTS.header} style={[styles.screen, padding]}>
      <View style={styles.content}>
        <MotionView animation="zoom" style={styles.outerCircle}>
          <View style={styles.innerCircle}>
            <Icon name="check" size={48} color={COLORS.success} />
          </View>
        </MotionView>
        <View style={styles.texts}>
          <AppText role="heading" variant="title" color={COLORS.onHeader} {...textProps}>
            {TITLE}
          </AppText>
          <AppText color={COLORS.onHeaderSecondary} numberOfLines={3} {...textProps}>
            Hand this kit to {getFirstName(account.customer.fullName)}.
          </AppText>
        </View>
        <MotionView animation="fade">
          <KitNumberCard kitNumber={kit.kitNumber} />
        </MotionView>
      </View>
      <Button variant="outline" title="View account" onPress={onDone} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SPACING.xxl },
  content: { flex: 1, justifyContent: 'center', gap: SPACING.xxl },
  outerCircle: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.headerControl,
  },
  innerCircle: { padding: SPACING.xxl, borderRadius: RADII.pill, backgroundColor: COLORS.card },
  texts: { gap: SPACING.xs },
});
