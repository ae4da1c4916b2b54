import { registerRootComponent } from 'expo';

import { App } from '~/App';

import './src/platform/web.css';

registerRootComponent(App);
