import { Button, showToast, useAsyncAction } from '../../components';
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
      try {
        await save(values);
      } catch (error) {
        form.showFieldErrors(error.fieldErrors);
        showErrorToast(error);
        return;
      }
      onSaved(values);
    });
  }

  async function saveOnPhone(values) {
    await mutation.saveOnPhone(values);
    showToast({ type: 'success', message: 'Saved on this phone. It will be sent when it can.' });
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
