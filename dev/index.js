// The development entry point: the production app, with stand-ins for what a browser lacks.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApp } from '../src/App';
import { createDeviceServices } from '../src/services/deviceServices';
import { prepareBrowser } from './app/browserEnvironment';
import { createBrowserIdentityService } from './app/browserIdentityService';
import { createBrowserMediaService } from './app/browserMediaService';
import { browserNetwork, browserTokenStorage } from './app/browserServices';
import { createDevPushService } from './app/devPushService';
import portOffsets from './stack/ports.json';

const isBrowser = Platform.OS === 'web';

// The server runs on the host that served this bundle, at a fixed offset from its port.
const [hostname, appPort] = (isBrowser ? window.location.host : Constants.expoConfig.hostUri).split(':');
const apiPort = Number(appPort) - portOffsets.app + portOffsets.api;

const services = createDeviceServices(`http://${hostname}:${apiPort}`);
services.push = createDevPushService({ devicePush: services.push, isBrowser });

if (isBrowser) {
  prepareBrowser();
  services.tokenStorage = browserTokenStorage;
  services.network = browserNetwork;
  services.media = createBrowserMediaService(services.media);
  services.identity = createBrowserIdentityService(services.identity);
}

registerRootComponent(createApp(services));
