import { getErrorMessage, getFieldErrorMessage } from '../../constants/messages';
import { hasFieldConflict } from '../../queries/unsentChanges';
import { getFieldLabel } from './conflictFields';

/** Returns why the server refused `command`, in the agent's words. */
export function describeRefusal(command) {
  const { error } = command;
  if (hasFieldConflict(command)) return 'This was also changed on another phone.';
  const fieldMessages = Object.entries(error.fieldErrors ?? {}).map(([path, code]) =>
    [getFieldLabel(path), getFieldErrorMessage(path, code)].filter(Boolean).join(': '),
  );
  return fieldMessages.length > 0 ? fieldMessages.join('\n') : getErrorMessage(error);
}
