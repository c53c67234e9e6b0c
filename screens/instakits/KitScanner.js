import { Button } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { Viewfinder } from '../camera/Viewfinder';

const LABEL_ASPECT_RATIO = 2;

export function KitScanner({ onScan, onClose }) {
  const { camera } = useServices();

  return (
    <Viewfinder
      title="Scan the barcode"
      hint="Hold the barcode on the kit inside the frame."
      aspectRatio={LABEL_ASPECT_RATIO}
      renderCamera={(cameraProps) => <camera.BarcodeView onScan={onScan} {...cameraProps} />}
      onClose={onClose}
    >
      <Button variant="outline" title="Enter the number instead" onPress={onClose} />
    </Viewfinder>
  );
}
