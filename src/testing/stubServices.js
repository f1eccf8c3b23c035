import { createDeviceFlag } from './simulation/deviceFlag';
import { createMemoryStorage } from './simulation/memoryStorage';

export function createStubPushService({ permission = 'granted', device = null, initialTap = null } = {}) {
  let pendingTap = initialTap;
  let openListener = null;
  const push = {
    permission,
    getPermission: async () => push.permission,
    register: async () => (push.permission === 'granted' ? device : null),
    unregister: jest.fn(async () => {}),
    showNotification: jest.fn(async () => {}),
    dismissNotifications: jest.fn(async () => {}),
    openSettings: jest.fn(),
    onReceive(shouldShow) {
      push.shouldShow = shouldShow;
      return () => {};
    },
    onOpen(listener) {
      openListener = listener;
      if (pendingTap) listener(pendingTap);
      return () => {};
    },
    acknowledgeOpen() {
      pendingTap = null;
    },
    emitTap(tap) {
      pendingTap = tap;
      openListener(tap);
    },
  };
  return push;
}

/** The services of `createApp`, in memory. */
export function createStubServices({ server, token }) {
  let idCount = 0;
  return {
    apiUrl: 'https://foyer.example',
    httpAdapter: server.httpAdapter,
    createSocket: server.createSocket,
    createId: () => `id-${++idCount}`,
    storage: createMemoryStorage(),
    tokenStorage: { readToken: async () => token, writeToken: jest.fn(), deleteToken: jest.fn() },
    network: createDeviceFlag(),
    appState: createDeviceFlag(),
    push: createStubPushService(),
    identity: { subscribeToSignInLinks: () => () => {}, authorize: jest.fn() },
    media: { deleteAttachment: jest.fn(), clearCache: jest.fn() },
  };
}
