import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { device, registerPlaybackService } from './src/services';

const Downstage = () => createElement(App, { device });

AppRegistry.registerComponent(name, () => Downstage);
registerPlaybackService();
