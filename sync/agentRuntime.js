import { createApi } from '../api';
import { openEventStream } from '../api/eventStream';
import { createObservable } from '../utils/observable';
import { applyPendingCommands } from './applyPendingCommands';
import { listConfirmedIds } from './commandList';
import { createCommandQueue } from './commandQueue';
import { createCommandSender } from './commandSender';
import { createConnection } from './connection';
import { openEncryptedStorage } from './encryptedStorage';
import { createPhotoStore } from './photoStore';
import { createReadCache } from './readCache';
import { createSnapshotStore } from './snapshotStore';

/**
 * Loads one signed-in agent's stored data and connects the parts that sync it.
 * @param options.onUnauthorized Called when the server refuses the token.
 * @param options.onProfile Called with the server's current `{ agent, branch, timeZone }`.
 */
export async function openAgentRuntime({ services, apiUrl, session, onUnauthorized, onProfile }) {
  const { token } = session;
  const { appState, createId, crashReporter, fetchStream, network } = services;
  const reportError = (error) => crashReporter.recordError(error);
  const storage = await openEncryptedStorage(services, session.agent.id);

  const api = createApi({
    apiUrl,
    token,
    onSettled(error) {
      connection.reportReachability(!error || error.status !== undefined);
      if (error?.status === 401) onUnauthorized();
    },
  });
  const connection = createConnection({ network, probeServer: api.checkHealth });
  const readCache = createReadCache({ collection: storage.cache, reportError });
  const queue = createCommandQueue({ collection: storage.commands, createId, reportError });
  const photoStore = createPhotoStore({ collection: storage.photos, queue });
  const snapshotStore = createSnapshotStore({
    api,
    queue,
    readCache,
    async onRefreshed({ agent, branch, timeZone }) {
      onProfile({ agent, branch, timeZone });
      await prunePhotos();
    },
  });
  const sender = createCommandSender({
    queue,
    connection,
    sendContext: { api, photoStore },
    reportError,
    onAnswer({ type, error }) {
      notifyOwnChange();
      // A refusal suggests that the stored records or products are out of date.
      if (error) snapshotStore.refresh();
      if (type === 'runKyc') prunePhotos();
    },
  });
  /** The latest sign that server data has changed: `{ isOwn }`, false for colleagues' records. */
  const lastChange = createObservable(null);

  function notifyOwnChange() {
    lastChange.setValue({ isOwn: true });
    snapshotStore.scheduleRefresh();
  }

  async function prunePhotos() {
    const snapshot = snapshotStore.snapshot.getValue();
    if (!snapshot) return;
    const records = applyPendingCommands(snapshot.records, queue.commands.getValue(), session);
    await photoStore.prunePhotos(records).catch(reportError);
  }

  function handleChanges(changes) {
    if (changes.some(({ agentId }) => agentId === session.agent.id)) notifyOwnChange();
    else lastChange.setValue({ isOwn: false });
  }

  function handleGap({ isFirstConnection }) {
    lastChange.setValue({ isOwn: true });
    // A snapshot was requested together with the first connection.
    if (!isFirstConnection) snapshotStore.scheduleRefresh();
  }

  /** Catches up and listens for changes while the app is online and in the foreground. */
  function startLiveUpdates() {
    let isForeground = true;
    let closeStream = null;

    function updateStream() {
      closeStream?.();
      closeStream = null;
      if (!isForeground || !connection.isOnline.getValue()) return;
      snapshotStore.refresh();
      closeStream = openEventStream({
        fetchStream,
        apiUrl,
        token,
        onChanges: handleChanges,
        onGap: handleGap,
        onUnauthorized,
      });
    }

    const unsubscribeConnection = connection.isOnline.subscribe(updateStream);
    const unsubscribeAppState = appState.subscribe((isActive) => {
      if (isActive === isForeground) return;
      isForeground = isActive;
      updateStream();
      if (isActive) connection.checkNow().then(sender.sendNow);
    });
    updateStream();
    return () => {
      unsubscribeConnection();
      unsubscribeAppState();
      closeStream?.();
    };
  }

  let stopFunctions = [];

  function start() {
    if (stopFunctions.length > 0) return;
    stopFunctions = [connection.start(), snapshotStore.start(), sender.start(), startLiveUpdates()];
  }

  function stop() {
    stopFunctions.forEach((stopPart) => stopPart());
    stopFunctions = [];
  }

  /** Stops syncing and removes the server's data from the phone. Unsent work stays. */
  async function clearServerData() {
    stop();
    const commands = queue.commands.getValue();
    // An open form closes with the session, and would withdraw what the agent asked it to save.
    await queue.release(commands.map(({ id }) => id));
    await Promise.all([readCache.close(), queue.pruneConfirmed(listConfirmedIds(commands))]);
  }

  await Promise.all([queue.load(), snapshotStore.load()]);
  return {
    api,
    connection,
    createId,
    lastChange,
    photoStore,
    queue,
    readCache,
    sender,
    snapshotStore,
    clearServerData,
    notifyOwnChange,
    start,
    stop,
  };
}
