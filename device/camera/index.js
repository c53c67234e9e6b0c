import { Linking } from 'react-native';
import { BarcodeView } from './BarcodeView';
import { PhotoView } from './PhotoView';
import { usePermission } from './usePermission';

export const camera = {
  usePermission,
  PhotoView,
  BarcodeView,
  openSettings: () => Linking.openSettings(),
};
