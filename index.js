/* global __DEV__ */
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { Contained } from './src/app/Contained';
import { surviveUncaughtErrors } from './src/device/system/uncaught';

// A debug build keeps its red error screen.
if (!__DEV__) surviveUncaughtErrors();

// React Native ends the app when a render error meets no boundary, whatever the handler above says.
AppRegistry.setWrapperComponentProvider(() => Contained);
AppRegistry.registerComponent(name, () => App);
