import { registerRootComponent } from 'expo';

import { createRootComponent } from './src/createRootComponent';
import { createDeviceServices } from './src/services/device/createDeviceServices';

registerRootComponent(createRootComponent(createDeviceServices()));
