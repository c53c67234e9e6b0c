import { useEffect, useState } from 'react';

import { isRefusal } from '../api/ApiError';
import { useServices } from '../context/ServicesContext';
import { useRuntime } from '../context/SessionContext';
import { createFormSubmission } from '../sync/formSubmission';
import { useObservable } from './useObservable';
import { useIsOnline } from './useServerQuery';

/**
 * A form's write through the queue. `send` and `saveOnPhone` take the arguments of `createInput`.
 * - `send` resolves once the server confirms, and otherwise rejects with an error that has a `code`.
 * - `saveOnPhone` resolves once the write is stored for later.
 * - `canSaveOnPhone` is true while offline, and after a failure that a later attempt may overcome.
 * - `refusedCommand` is the write that the server refused, for `RefusalNotice`.
 * - `cancel` withdraws a write that failed. Unmounting does the same.
 */
export function useQueuedMutation(createInput) {
  const runtime = useRuntime();
  const { crashReporter } = useServices();
  const isOffline = !useIsOnline();
  const [submission] = useState(() => createFormSubmission(runtime));
  const [hasFailed, setHasFailed] = useState(false);
  const refusedCommand = useObservable(runtime.queue.commands, submission.findRefusedCommand);

  useEffect(
    () => () => {
      submission.cancel().catch(crashReporter.recordError);
    },
    [crashReporter, submission],
  );

  async function send(...args) {
    try {
      await submission.send(createInput(...args));
      setHasFailed(false);
    } catch (error) {
      setHasFailed(!isRefusal(error));
      throw error;
    }
  }

  function cancel() {
    setHasFailed(false);
    return submission.cancel();
  }

  return {
    send,
    saveOnPhone: (...args) => submission.saveOnPhone(createInput(...args)),
    cancel,
    isOffline,
    hasFailed,
    canSaveOnPhone: isOffline || hasFailed,
    refusedCommand,
  };
}

/** Returns an id that stays the same while the component is mounted, for a record that it creates. */
export function useNewId() {
  const { createId } = useRuntime();
  return useState(createId)[0];
}
