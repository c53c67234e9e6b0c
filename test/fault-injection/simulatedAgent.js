import { applyPendingCommands } from '../../sync/applyPendingCommands';
import { createFormSubmission } from '../../sync/formSubmission';
import { ACTIONS } from './actions';

/**
 * Uses the app as the screens do, one action at a time, and records in `changes` what the app told
 * the agent. A change whose action was interrupted counts as saved if the app shows it afterwards.
 * @param options.chooseAction Receives the names of the possible actions and the saved changes so
 *   far. Returns a name, or undefined when the agent has finished.
 */
export function createSimulatedAgent({ random, photoBase64, chooseAction }) {
  const changes = [];
  const problems = [];
  let isFinished = false;
  /** The running app: `{ runtime, submitForm, openWizard, isBusy, resumeForm }`. */
  let app = null;

  function openApp(runtime) {
    let openedDraft = null;
    const openedApp = {
      runtime,
      isBusy: false,
      resumeForm: null,

      /** The wizard keeps the version that it opened with, however many saves follow. */
      openWizard(draft) {
        if (openedDraft?.id !== draft.id) openedDraft = draft;
        return openedDraft;
      },

      async submitForm(input) {
        const submission = createFormSubmission(runtime);
        const trySend = () => submission.send(input).catch(() => null);
        while (runtime.connection.isOnline.getValue()) {
          if (await trySend()) return;
          await new Promise((resolve) => (openedApp.resumeForm = resolve));
          if (random.isHit(0.6)) break;
        }
        await submission.saveOnPhone(input);
      },
    };
    return openedApp;
  }

  function checkLastChange(records) {
    const change = changes[changes.length - 1];
    if (!change) return;
    if (change.isSaved && !change.isVisible(records)) {
      problems.push(`lost: the app does not show ${change.name} after saving it`);
    }
    change.isSaved ||= change.isVisible(records);
  }

  async function performChange(change) {
    const currentApp = app;
    currentApp.isBusy = true;
    try {
      await change.perform(currentApp);
      change.isSaved = true;
    } catch (error) {
      if (error.code !== 'storage_failed') problems.push(`error: ${change.name}: ${error.stack}`);
    }
    currentApp.isBusy = false;
  }

  function startNextAction(records) {
    checkLastChange(records);
    const names = Object.keys(ACTIONS).filter((name) => ACTIONS[name].listTargets(records).length);
    const actionName = chooseAction(
      names,
      changes.filter(({ isSaved }) => isSaved),
    );
    isFinished = !actionName;
    if (isFinished) return;

    const { listTargets, plan } = ACTIONS[actionName];
    const marker = `Change ${changes.length + 1}`;
    const context = { marker, random, records, photoBase64 };
    const change = plan(random.pickItem(listTargets(records)), context);
    changes.push(Object.assign(change, { name: `${marker} (${actionName})`, isSaved: false }));
    performChange(change);
  }

  return {
    changes,
    problems,
    isFinished: () => isFinished,

    /** Does the agent's next step, if the app is ready for one. */
    act({ runtime, agent, branch }) {
      if (app?.runtime !== runtime) app = openApp(runtime);
      const snapshot = runtime.snapshotStore.snapshot.getValue();
      if (app.isBusy) {
        app.resumeForm?.();
      } else if (snapshot && !isFinished) {
        const commands = runtime.queue.commands.getValue();
        startNextAction(applyPendingCommands(snapshot.records, commands, { agent, branch }));
      }
    },
  };
}
