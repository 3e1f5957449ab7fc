// 'expo' installs fetch, URL and TextDecoder, so it is evaluated before any other module.
import 'expo';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createPlatform } from './src/platform/createPlatform';

const App = createApp(createPlatform());

AppRegistry.registerComponent(appName, () => App);
