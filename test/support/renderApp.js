/**
 * Renders the real App, signed in, against the fake server. Everything stops when the test ends.
 *
 *   const server = await startFakeServer();
 *   const lead = server.createLead();
 *   const app = await renderApp({ server });
 *   await app.navigate(ROUTES.leadDetail, { leadId: lead.id });
 *   await pressButton('Edit');                   // see steps.js
 *
 *   await app.waitForSnapshot();                 // the offline copy is on the phone
 *   await app.setOnline(false);                  // airplane mode
 *   await app.setServerReachable(false);         // Wi-Fi, but no route to the server
 *   await app.setActive(false);                  // to the background
 *   await app.restart();                         // killed, then started on the same storage
 *   await app.pressHardwareBack();               // Android only
 *   await app.camera.scanBarcode('IK100001');    // see cameraStandIn.js
 *   await app.pickDateTime(new Date(...));       // or null, to cancel the picker
 *
 * The app syncs over real HTTP with real timers, so use `findBy…` and `waitFor`.
 */
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../../App';
import { saveSession } from '../../sync/sessionStore';
import { registerCleanup } from './cleanup';
import { createTestDevice } from './testDevice';

/** Returns the `navigation` prop of the root stack's first screen. */
function getRootNavigation() {
  const [rootScreen] = screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route);
  if (!rootScreen) throw new Error('App shows no navigator; nobody may be signed in');
  return rootScreen.props.navigation;
}

// Sync updates the screen whenever a response arrives, which no `act` call can enclose.
function allowUpdatesOutsideAct() {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  registerCleanup(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  });
}

/**
 * @param options.server The result of `startFakeServer`.
 * @param options.agent Who is signed in: the server's default agent, another, or null for nobody.
 * @param options.camera The options of `createCameraStandIn`.
 * @param options.device The result of `createTestDevice`, to prepare the phone before the start.
 */
export async function renderApp({
  server,
  agent = server.agent,
  camera,
  device = createTestDevice({ camera }),
}) {
  let reconnectServer = () => {};

  async function startApp() {
    render(<App services={device.createServices()} apiUrl={server.url} />);
    // App shows no text until it has opened the stored session.
    await screen.findAllByText(/\S/);
  }

  function setServerReachable(isReachable) {
    reconnectServer();
    if (isReachable) return;
    reconnectServer = server.dropRequests('*');
    server.closeEventStreams();
  }

  allowUpdatesOutsideAct();
  registerCleanup(device.killApp);
  if (agent) await saveSession(device.createServices().secureStore, server.createSession(agent));
  await startApp();

  return {
    device,
    camera: device.camera,
    user: userEvent.setup(),
    setActive: (isActive) => act(async () => device.setActive(isActive)),
    setServerReachable: (isReachable) => act(async () => setServerReachable(isReachable)),
    pressHardwareBack: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),

    setOnline: (isOnline) =>
      act(async () => {
        setServerReachable(isOnline);
        device.setConnected(isOnline);
      }),

    /** For a tab, use `navigate(ROUTES.tabs, { screen: ROUTES.leads })`. */
    async navigate(name, params) {
      const navigation = await waitFor(getRootNavigation);
      await act(async () => navigation.navigate(name, params));
    },

    /** What Android's back button and the iOS swipe do, on either platform. */
    goBack: () => act(async () => getRootNavigation().goBack()),

    async restart() {
      device.killApp();
      screen.unmount();
      await startApp();
    },

    waitForSnapshot: () =>
      waitFor(() => expect([...device.storage.files.keys()].join()).toContain('snapshot')),

    async pickDateTime(date) {
      const { props } = await screen.findByTestId('date-time-picker');
      await act(async () => (date ? props.onConfirm(date) : props.onCancel()));
    },
  };
}
