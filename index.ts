import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

void preventAutoHideAsync();

// Outside React, because this registers the background notification handler.
const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
