import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { playSelectionHaptic, showToast, Touchable, useAsyncAction } from '../../components';
import { COLORS, RADII } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { Viewfinder } from '../camera/Viewfinder';
import { showErrorToast } from '../common/showErrorToast';

// The proportions of an ID-1 card, such as Aadhaar or PAN.
const ID_CARD_ASPECT_RATIO = 85.6 / 54;

/** @param {(base64: string) => Promise<void>} props.onCapture A rejection is shown as a toast. */
export function IdCamera({ onCapture, onClose }) {
  const { crashReporter } = useServices();
  const photoViewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  async function capturePhoto() {
    playSelectionHaptic();
    try {
      const base64 = await photoViewRef.current.capturePhoto();
      await onCapture(base64).catch(showErrorToast);
    } catch (error) {
      crashReporter.recordError(error);
      showToast({ type: 'error', message: 'The photo was not taken. Please try again.' });
    }
  }

  return (
    <Viewfinder
      title="Photo of the ID"
      hint="Fit the ID inside the frame, without glare."
      aspectRatio={ID_CARD_ASPECT_RATIO}
      onClose={onClose}
      renderCamera={(cameraProps) => (
        <TrackedPhotoView ref={photoViewRef} onReadyChange={setIsReady} {...cameraProps} />
      )}
    >
      <ShutterButton isEnabled={isReady} onPress={capturePhoto} />
    </Viewfinder>
  );
}

/** Reports false on unmounting, because a camera that is mounted again has to start again. */
function TrackedPhotoView({ onReadyChange, ...photoViewProps }) {
  const { camera } = useServices();
  useEffect(() => () => onReadyChange(false), [onReadyChange]);
  return <camera.PhotoView onReady={() => onReadyChange(true)} {...photoViewProps} />;
}

function ShutterButton({ isEnabled, onPress }) {
  const { isPending, runAction } = useAsyncAction(onPress);

  return (
    <Touchable
      aria-label="Capture"
      aria-busy={isPending}
      disabled={!isEnabled}
      style={styles.shutterRing}
      onPress={runAction}
    >
      <View style={styles.shutter}>
        {isPending && <ActivityIndicator aria-hidden color={COLORS.primary} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shutterRing: {
    alignSelf: 'center',
    width: 76,
    height: 76,
    padding: 4,
    borderWidth: 4,
    borderColor: COLORS.onHeader,
    borderRadius: RADII.pill,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.onHeader,
  },
});
