import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android has no combined picker, so this shows the date dialog and then the time dialog. */
export function AndroidDateTimePicker({ value, minimumDate, timeZone, onConfirm, onCancel }) {
  const confirm = useEffectEvent((date) => onConfirm(date));
  const cancel = useEffectEvent(() => onCancel());

  // Opened once for each mount: opening a dialog again would reset the agent's selection.
  const openDialogs = useEffectEvent(() => {
    let openMode = null;

    function openDialog(mode, options, onSelect) {
      function finish(callback) {
        if (openMode === null) return;
        openMode = null;
        callback();
      }
      openMode = mode;
      DateTimePickerAndroid.open({
        ...options,
        mode,
        timeZoneName: timeZone,
        onValueChange: (event, date) => finish(() => onSelect(date)),
        onDismiss: () => finish(cancel),
        onError: () => finish(cancel),
      });
    }

    openDialog('date', { value, minimumDate }, (date) =>
      openDialog('time', { value: date }, confirm),
    );

    return function closeDialog() {
      if (openMode !== null) DateTimePickerAndroid.dismiss(openMode);
      openMode = null;
    };
  });

  useEffect(() => openDialogs(), []);

  return null;
}
