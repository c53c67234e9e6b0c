import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, Notice } from '../../components';
import { COLORS, MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { FramingGuide } from './FramingGuide';

function useIsAppActive() {
  const { appState } = useServices();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => appState.subscribe(setIsActive), [appState]);
  return isActive;
}

/**
 * A full-screen camera that takes the place of its screen's content. Going back closes it. It is
 * not a modal, because iOS cannot present a sheet while another modal is being dismissed.
 *
 * @param props.renderCamera Takes `{ style, isTorchOn, onError }`. Its element is mounted only
 *   while the screen is focused and the app is in the foreground.
 * @param {number} props.aspectRatio Of the framing guide.
 * @param props.children The controls below the hint.
 */
export function Viewfinder({ title, hint, aspectRatio, renderCamera, onClose, children }) {
  const insets = useSafeAreaInsets();
  const { crashReporter } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isCameraMounted = isFocused && isAppActive && !hasFailed;
  usePreventRemove(true, onClose);

  function handleError(error) {
    crashReporter.recordError(error);
    setHasFailed(true);
  }

  return (
    <View style={styles.screen}>
      {isCameraMounted &&
        renderCamera({ style: StyleSheet.absoluteFill, isTorchOn, onError: handleError })}
      <View style={[styles.mask, { paddingTop: insets.top + SPACING.md }]}>
        <View style={styles.toolbar}>
          <IconButton variant="header" icon="x" label="Close camera" onPress={onClose} />
          <AppText
            role="heading"
            variant="heading"
            color={COLORS.onHeader}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            variant="header"
            role="switch"
            aria-checked={isTorchOn}
            icon={isTorchOn ? 'zap' : 'zap-off'}
            label="Torch"
            color={isTorchOn ? COLORS.text : undefined}
            style={isTorchOn && styles.torchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <FramingGuide aspectRatio={aspectRatio}>
        {hasFailed && (
          <Notice
            tone="danger"
            icon="camera-off"
            title="The camera did not start"
            message="Close other apps that use it and try again, or carry on without it."
          />
        )}
      </FramingGuide>
      <View style={[styles.mask, styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <AppText color={COLORS.onHeader} align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          {hint}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.viewfinder },
  mask: { flex: 1, paddingHorizontal: SPACING.xl, backgroundColor: COLORS.scrim },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  torchOn: { backgroundColor: COLORS.accent },
  footer: { justifyContent: 'space-between', paddingTop: SPACING.lg },
});
