// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { startAppRuntime } from './src/app/appRuntime';
import { createNativeServices } from './src/native/createNativeServices';

// Android also loads this file without a screen, to handle a notification in the background.
const runtime = startAppRuntime(createNativeServices());

const Root = () => createElement(App, { runtime });

AppRegistry.registerComponent(appName, () => Root);
