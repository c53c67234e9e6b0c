import { Button, hideToast, showToast, useAsyncAction } from '../../components';
import { showErrorToast } from './showErrorToast';

/**
 * A form's buttons for a queued mutation: its save button, joined by "Save on this phone" after a
 * failure, and replaced by it while the phone is known to be offline.
 *
 * @param props Other props, such as `title` and `variant`, are those of the save button.
 * @param props.form The result of `useValidatedForm`. Its cleaned values go to the mutation.
 * @param props.mutation The result of `useQueuedMutation`.
 * @param {(values) => void} props.onSaved Called after either kind of save.
 */
export function SaveButtons({ form, mutation, onSaved, ...buttonProps }) {
  function createSubmitHandler(save) {
    return form.handleSubmit(async (values) => {
      // The toast of an earlier failure would outlast this save, and seem to be about it.
      if (mutation.hasFailed) hideToast();
      try {
        await save(values);
      } catch (error) {
        form.showFieldErrors(error.fieldErrors);
        // The text for `offline` says to wait for a connection, which these forms need not do.
        showErrorToast(error.code === 'offline' ? { code: 'network_error' } : error);
        return;
      }
      onSaved(values);
    });
  }

  async function saveOnPhone(values) {
    await mutation.saveOnPhone(values);
    showToast({ type: 'success', message: 'Saved on this phone. It will be sent later.' });
  }

  const sending = useAsyncAction(createSubmitHandler(mutation.send));
  const canSend = !mutation.isOffline || mutation.hasFailed || sending.isPending;

  return (
    <>
      {mutation.canSaveOnPhone && !sending.isPending && (
        <Button
          title="Save on this phone"
          icon="smartphone"
          variant={canSend ? 'outline' : buttonProps.variant}
          onPress={createSubmitHandler(saveOnPhone)}
        />
      )}
      {canSend && (
        <Button {...buttonProps} isLoading={sending.isPending} onPress={sending.runAction} />
      )}
    </>
  );
}
