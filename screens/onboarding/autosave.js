import debounce from 'lodash.debounce';

import { createMutex } from '../../utils/mutex';
import { createObservable } from '../../utils/observable';

const TYPING_PAUSE_MS = 800;

/**
 * Keeps the stored draft equal to the wizard's content, `{ values, currentStep }`. `status` is
 * 'empty' (nothing to store), 'saving', 'saved' or 'failed'.
 *
 * @param options.initialContent The content that the wizard opened with.
 * @param {boolean} options.isStored False for a new draft, which is stored only once it changes.
 * @param {(content: object) => Promise<unknown>} options.saveDraft
 */
export function createAutosave({ initialContent, isStored, saveDraft }) {
  const status = createObservable(isStored ? 'saved' : 'empty');
  const runExclusive = createMutex();
  const scheduleSave = debounce(() => trySave(), TYPING_PAUSE_MS);
  let content = initialContent;
  let storedJson = JSON.stringify(content);
  let hasStoredDraft = isStored;
  let hasFailed = false;
  let isStopped = false;

  const isChanged = () => JSON.stringify(content) !== storedJson;

  function publishStatus() {
    if (isChanged()) status.setValue(hasFailed ? 'failed' : 'saving');
    else status.setValue(hasStoredDraft ? 'saved' : 'empty');
  }

  async function storeContent() {
    if (isStopped || !isChanged()) return;
    const savedContent = content;
    try {
      await saveDraft(savedContent);
      storedJson = JSON.stringify(savedContent);
      hasStoredDraft = true;
      hasFailed = false;
    } catch (error) {
      hasFailed = true;
      throw error;
    } finally {
      publishStatus();
    }
  }

  /** Resolves once the current content is stored, and rejects with the cause otherwise. */
  function save() {
    scheduleSave.cancel();
    return runExclusive(storeContent);
  }

  /** As `save`, but resolves with whether it succeeded. A failure shows in `status`. */
  function trySave() {
    return save().then(
      () => true,
      () => false,
    );
  }

  return {
    status,
    save,
    trySave,

    /** Merges `changes` into the content, and saves it once the changes pause. */
    update(changes) {
      content = { ...content, ...changes };
      publishStatus();
      scheduleSave();
    },

    /** Ends all saving, for a draft that was discarded or replaced. */
    stop() {
      isStopped = true;
    },
  };
}
