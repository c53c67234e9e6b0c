/**
 * The sync runtime on a test device, without any screen. It starts signed in and with a snapshot.
 *
 *   const server = await startFakeServer();
 *   const phone = await startPhone({ server });
 *   phone.setOnline(false);
 *   await phone.enqueue(saveLead(createNewRecord(), { notes: 'Met at the market' }));
 *   await phone.reconnect();                  // resolves when nothing more can be sent
 */
import { waitFor } from '@testing-library/react-native';
import { applyPendingCommands } from '../../sync/applyPendingCommands';
import { listSendableCommands, listUnsentCommands } from '../../sync/commandList';
import { createFormSubmission } from '../../sync/formSubmission';
import { indexRecords } from '../../sync/records';
import { createSessionManager } from '../../sync/sessionManager';
import { saveSession } from '../../sync/sessionStore';
import { registerCleanup } from '../support/cleanup';
import { createTestDevice } from '../support/testDevice';

/** Starts the app on whatever `device` has stored. */
export async function openPhone({ server, device }) {
  const phone = {
    device,
    manager: null,
    get state() {
      return phone.manager.state.getValue();
    },
    get runtime() {
      return phone.state.runtime;
    },
    get commands() {
      return phone.runtime.queue.commands.getValue();
    },
    /** The records as the screens show them. */
    get records() {
      const snapshot = phone.runtime.snapshotStore.snapshot.getValue();
      const storedRecords = snapshot?.records ?? indexRecords({});
      return applyPendingCommands(storedRecords, phone.commands, phone.state);
    },

    enqueue: (input) => phone.runtime.queue.enqueue(input),
    openForm: () => createFormSubmission(phone.runtime),
    listUnsent: () => listUnsentCommands(phone.commands),
    /** Returns '<type> <state>' for each unsent command. */
    listStates: () => phone.listUnsent().map(({ type, state }) => `${type} ${state}`),
    findRefused: () => phone.commands.find(({ error }) => error),
    setOnline: device.setConnected,
    signIn: ({ email, password }) => phone.manager.signIn({ email, password }),

    /** Retries without backoff, until each command is confirmed, refused or blocked. */
    sendAll: () =>
      waitFor(async () => {
        await phone.runtime.connection.checkNow();
        phone.runtime.sender.sendNow();
        expect(listSendableCommands(phone.commands)).toEqual([]);
      }),

    reconnect() {
      phone.setOnline(true);
      return phone.sendAll();
    },

    async refreshSnapshot() {
      // The first call may join a download that began earlier.
      await phone.runtime.snapshotStore.refresh();
      await phone.runtime.snapshotStore.refresh();
    },

    async restart() {
      killApp();
      await startApp();
    },
  };

  function killApp() {
    device.killApp();
    phone.runtime?.stop();
  }

  async function startApp() {
    const services = device.createServices();
    phone.manager = createSessionManager({ services, apiUrl: server.url });
    await phone.manager.restoreSession();
  }

  await startApp();
  registerCleanup(killApp);
  return phone;
}

/** @param options.isOnline Pass false to lose the connection once the snapshot is stored. */
export async function startPhone({ server, agent = server.agent, isOnline = true }) {
  const device = createTestDevice();
  await saveSession(device.createServices().secureStore, server.createSession(agent));
  const phone = await openPhone({ server, device });
  await phone.runtime.snapshotStore.refresh();
  phone.setOnline(isOnline);
  return phone;
}
