import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import { name } from './app.json';
import { phoneDevice } from './src/device/phoneDevice';
import { startApp } from './src/startApp';

const App = startApp({ apiUrl: Config.API_URL, device: phoneDevice });
AppRegistry.registerComponent(name, () => App);
