import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';

registerRootComponent(createApp(createDeviceServices(process.env.EXPO_PUBLIC_API_URL)));
