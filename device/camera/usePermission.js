import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { appState } from '../appState';

/**
 * Returns the camera permission. When `canAskAgain` is false, the system shows no more prompts and
 * only its Settings can grant it: after one refusal on iOS, and after two on Android.
 *
 * @returns {{ status: 'loading' | 'undetermined' | 'granted' | 'denied', canAskAgain: boolean,
 *   requestPermission: () => Promise<unknown> }}
 */
export function usePermission() {
  const [permission, askForPermission, refreshPermission] = useCameraPermissions();
  const [hasAsked, setHasAsked] = useState(false);

  // The agent may have changed the permission in Settings.
  useEffect(
    () =>
      appState.subscribe((isActive) => {
        if (isActive) refreshPermission();
      }),
    [refreshPermission],
  );

  async function requestPermission() {
    await askForPermission();
    setHasAsked(true);
  }

  const { status = 'loading', canAskAgain = true } = permission ?? {};
  // Android also reports `denied` once a grant of "Only this time" has expired.
  const needsPrompt = status === 'denied' && canAskAgain && !hasAsked;
  return { status: needsPrompt ? 'undetermined' : status, canAskAgain, requestPermission };
}
