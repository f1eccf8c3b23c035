import { createStore } from '../../store/createStore';
import { createDeviceFlag } from './deviceFlag';
import { createMemoryStorage } from './memoryStorage';
import { createModelApi, createSession } from './modelApi';
import { createModelStudio } from './modelStudio';
import { createTransport } from './transport';
import { installVirtualClock } from './virtualClock';

/**
 * The real store and realtime code on a simulated phone, signed in to `studio`, in virtual time.
 * `limits` overrides the server's page sizes and 410 thresholds. Call `clock.uninstall()` at the end.
 */
export function createEnvironment({ seed = 1, limits, storage = createMemoryStorage() } = {}) {
  const clock = installVirtualClock(seed);
  const studios = [createModelStudio('north'), createModelStudio('south')];
  const [studio, otherStudio] = studios;
  const transport = createTransport({ clock, studios, handleRequest: createModelApi(studios, limits) });
  const [network, appState] = [createDeviceFlag(), createDeviceFlag()];
  const environment = { clock, studio, otherStudio, transport, storage, network, appState };
  environment.token = createSession(studio).token;
  let processCount = 0;
  let idCount = 0;

  function createServices(processNumber) {
    const isRunning = () => processNumber === processCount;
    const isOnline = network.getValue;
    return {
      apiUrl: 'http://api.test',
      createId: () => `sent-${++idCount}`,
      storage,
      network,
      appState,
      media: { clearCache() {}, deleteAttachment() {} },
      tokenStorage: {
        readToken: async () => environment.token,
        writeToken: async (token) => void (environment.token = token),
        deleteToken: async () => void (environment.token = null),
      },
      createSocket(url) {
        const socket = transport.createSocket(url);
        if (!isOnline()) socket.close();
        return socket;
      },
      // A request can reach the server after its process has ended, but its response reaches nobody.
      httpAdapter: (config) =>
        new Promise((resolve, reject) => {
          if (!isOnline()) return reject({ code: 'ERR_NETWORK', message: 'The phone is offline.' });
          const guard = (settle) => (result) => isRunning() && settle(result);
          transport.sendRequest(config).then(guard(resolve), guard(reject));
        }),
    };
  }

  return Object.assign(environment, {
    /** Ends the running process, if any, and starts the app on the same storage. */
    async startApp() {
      clock.cancelAppTimers();
      for (const socket of transport.sockets) socket.close();
      environment.store = createStore(createServices(++processCount));
      await clock.advance(0);
    },
    dispatch: (action) => environment.store.dispatch(action),
    select: (selector, ...args) => selector(environment.store.getState(), ...args),
  });
}
