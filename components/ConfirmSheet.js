import { COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/**
 * @param {object} props Other props are passed to `BottomSheet`.
 * @param {() => unknown} props.onConfirm May be async. The caller closes the sheet on success.
 * @param {'primary' | 'accent' | 'danger'} [props.confirmVariant]
 */
export function ConfirmSheet({
  message,
  confirmLabel,
  confirmVariant = 'primary',
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const footer = (
    <>
      <Button title={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
      <Button title={cancelLabel} variant="outline" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet onClose={onClose} footer={footer} {...sheetProps}>
      {message ? <AppText color={COLORS.textSecondary}>{message}</AppText> : null}
      {children}
    </BottomSheet>
  );
}
