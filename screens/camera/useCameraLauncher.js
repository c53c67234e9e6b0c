import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/ServicesContext';

/**
 * Whether a screen shows its `Viewfinder`. `open` first asks for the permission if it is missing.
 * `canOpen` is false once only the system's Settings can grant it.
 */
export function useCameraLauncher() {
  const { camera } = useServices();
  const { status, canAskAgain, requestPermission } = camera.usePermission();
  const [isRequested, setIsRequested] = useState(false);
  const isDenied = status === 'denied';

  // A refusal ends the request, so that a later grant in Settings does not open the camera.
  if (isRequested && isDenied) setIsRequested(false);

  return {
    isOpen: isRequested && status === 'granted',
    isDenied,
    canOpen: !isDenied || canAskAgain,
    async open() {
      Keyboard.dismiss();
      if (status !== 'granted') await requestPermission();
      setIsRequested(true);
    },
    close: () => setIsRequested(false),
  };
}
