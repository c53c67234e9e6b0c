import { Platform } from 'react-native';

import { Notice } from '../../components';
import { useServices } from '../../context/ServicesContext';

const INSTRUCTION = Platform.select({
  ios: 'To use the camera, open Settings and turn on Camera.',
  default: 'To use the camera, open Settings, tap Permissions and allow Camera.',
});

/** @param {string} props.alternative A sentence that says how to carry on without the camera. */
export function CameraDeniedNotice({ alternative }) {
  const { camera } = useServices();

  return (
    <Notice
      tone="warning"
      icon="camera-off"
      title="Camera access is off"
      message={`${alternative} ${INSTRUCTION}`}
      action={{ title: 'Open settings', onPress: camera.openSettings }}
    />
  );
}
