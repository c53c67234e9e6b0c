import * as accountCommands from './accountCommands';
import * as draftCommands from './draftCommands';
import * as followUpCommands from './followUpCommands';
import * as leadCommands from './leadCommands';

/**
 * @typedef {object} CommandType
 * @property {string} resource The resource of the command's record.
 * @property {Function} create Returns the input of `queue.enqueue`.
 * @property {Function} [send] Sends the request, and resolves with the changed records by resource.
 * @property {Function} [apply] Changes `records` in place as the server is expected to.
 * @property {boolean} [isFullState] `payload.values` holds every editable field of the record.
 * @property {boolean} [isMergeable] A newer command replaces one that was never attempted.
 * @property {(other, input) => boolean} [precedes] Puts the command before `other`, a refused or
 *   unattempted command of the same customer.
 * @property {boolean} [returnsCurrentVersion] The result may include later changes by others.
 * @property {Function} [fetchRecord] With `pickValues`, supplies the other side of a conflict.
 * @property {Function} [pickValues]
 */

/** @type {Record<string, CommandType>} */
export const COMMAND_TYPES = {
  ...accountCommands,
  ...draftCommands,
  ...followUpCommands,
  ...leadCommands,
};
