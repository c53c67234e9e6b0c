import { createApi } from '../api';
import { createMutex } from '../utils/mutex';
import { createObservable } from '../utils/observable';
import { openAgentRuntime } from './agentRuntime';
import { loadSession, removeSession, saveSession } from './sessionStore';
import { SyncError } from './SyncError';

/**
 * Owns the session and the signed-in agent's runtime. `state` holds one of:
 * - `{ status: 'loading' }`
 * - `{ status: 'unavailable' }`, when the phone's storage cannot be opened
 * - `{ status: 'signedOut', expiredEmail }`, with the agent's e-mail after a 401
 * - `{ status: 'signedIn', agent, branch, timeZone, runtime }`
 */
export function createSessionManager({ services, apiUrl }) {
  const { secureStore, crashReporter } = services;
  const state = createObservable({ status: 'loading' });
  const runExclusive = createMutex();
  const reportError = (error) => crashReporter.recordError(error);
  let session = null;
  let runtime = null;

  function publishSession() {
    const { agent, branch, timeZone } = session;
    // The server refuses everything else until a one-time password is replaced.
    if (!agent.mustChangePassword) runtime.start();
    state.setValue({ status: 'signedIn', agent, branch, timeZone, runtime });
  }

  async function openSession(newSession) {
    // A late response to an earlier session must not affect the current one.
    const runIfCurrent = (task) =>
      runExclusive(() => (session?.token === newSession.token ? task() : undefined)).catch(
        reportError,
      );
    // Two runtimes must never send from the same storage.
    runtime?.stop();
    runtime = await openAgentRuntime({
      services,
      apiUrl,
      session: newSession,
      onUnauthorized: () =>
        runIfCurrent(() => endSession({ expiredEmail: newSession.agent.email })),
      onProfile: (profile) => runIfCurrent(() => updateProfile(profile)),
    });
    session = newSession;
    publishSession();
  }

  async function updateProfile(profile) {
    const updatedSession = { ...session, ...profile };
    if (JSON.stringify(updatedSession) === JSON.stringify(session)) return;
    session = updatedSession;
    publishSession();
    await saveSession(secureStore, session).catch(reportError);
  }

  async function endSession({ expiredEmail }) {
    await runtime.clearServerData().catch(reportError);
    await removeSession(secureStore).catch(reportError);
    session = null;
    runtime = null;
    state.setValue({ status: 'signedOut', expiredEmail });
  }

  return {
    state,

    restoreSession: () =>
      runExclusive(async () => {
        // An unreadable session only costs a sign-in.
        const storedSession = await loadSession(secureStore).catch(reportError);
        if (storedSession) await openSession(storedSession);
        else state.setValue({ status: 'signedOut' });
      }).catch((error) => {
        reportError(error);
        state.setValue({ status: 'unavailable' });
      }),

    async signIn(credentials) {
      const { token, agent, branch, timeZone } = await createApi({ apiUrl }).signIn(credentials);
      const newSession = { token, agent, branch, timeZone };
      await runExclusive(async () => {
        try {
          await saveSession(secureStore, newSession);
          await openSession(newSession);
        } catch (cause) {
          reportError(cause);
          // Otherwise the next start would open a session that the agent was told had failed.
          await removeSession(secureStore).catch(reportError);
          throw new SyncError('storage_failed', { cause });
        }
      });
    },

    signOut: () =>
      runExclusive(async () => {
        if (!session) return;
        // Sign-out works offline too. The phone forgets the token, which expires on the server.
        runtime.api.signOut().catch(() => {});
        await endSession({});
      }),

    async changePassword(passwords) {
      await runtime.api.changePassword(passwords);
      await runExclusive(() =>
        updateProfile({ agent: { ...session.agent, mustChangePassword: false } }),
      );
    },

    stop: () => runExclusive(() => runtime?.stop()),
  };
}
