import { playErrorHaptic, showToast } from '../../components';
import { getErrorMessage } from '../../constants/messages';

export function showErrorToast(error) {
  playErrorHaptic();
  showToast({ type: 'error', message: getErrorMessage(error) });
}
