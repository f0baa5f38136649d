import './webGaps';

import { AppRegistry } from 'react-native';

import { location } from '../../app/src/device/location';
import { startApp } from '../../app/src/startApp';
import { camera } from './standIns/camera';
import { crashReports } from './standIns/crashReports';
import { DatePicker } from './standIns/DatePicker';
import { keychain } from './standIns/keychain';
import { MapView } from './standIns/MapView';
import { notifications } from './standIns/notifications';
import { photoPicker } from './standIns/photoPicker';
import { sharing } from './standIns/sharing';

const App = startApp({
  apiUrl: new URLSearchParams(window.location.search).get('api') ?? '',
  device: {
    camera,
    crashReports,
    keychain,
    location,
    notifications,
    photoPicker,
    sharing,
    DatePicker,
    MapView,
  },
});

AppRegistry.registerComponent('Naranhi', () => App);
AppRegistry.runApplication('Naranhi', { rootTag: document.getElementById('app') });
