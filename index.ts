import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { createNativeServices } from './src/services/createNativeServices';

registerRootComponent(createApp(createNativeServices()));
