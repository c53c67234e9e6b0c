import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { appState } from '../appState';

/**
 * Returns the camera permission. When `canAskAgain` is false, the system shows no more prompts and
 * only its Settings can grant it: after one refusal on iOS, and after two on Android.
 *
 * @returns {{ status: 'loading' | 'undetermined' | 'granted' | 'denied', canAskAgain: boolean,
 *   requestPermission: () => Promise<unknown> }}
 */
export function usePermission() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // The agent may have changed the permission in Settings.
  useEffect(
    () =>
      appState.subscribe((isActive) => {
        if (isActive) refreshPermission();
      }),
    [refreshPermission],
  );

  return {
    status: permission?.status ?? 'loading',
    canAskAgain: permission?.canAskAgain ?? true,
    requestPermission,
  };
}
