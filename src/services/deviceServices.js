import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appState } from './appState';
import { createIdentityService } from './identityService';
import { createMediaService } from './mediaService';
import { network } from './network';
import { createPushService } from './pushService';
import { tokenStorage } from './tokenStorage';

/** The phone's capabilities, behind the interfaces that `createApp` takes. */
export function createDeviceServices(apiUrl) {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    // Only the XHR adapter reports upload progress and streams a file from its URI.
    httpAdapter: 'xhr',
    createSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    storage: AsyncStorage,
    tokenStorage,
    network,
    appState,
    identity: createIdentityService(),
    media: createMediaService(),
    push: createPushService(),
  };
}
