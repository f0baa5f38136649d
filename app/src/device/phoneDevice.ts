import { camera } from './camera';
import { crashReports } from './crashReports';
import { DatePicker } from './DatePicker';
import type { Device } from './device';
import { keychain } from './keychain';
import { location } from './location';
import { MapView } from './MapView';
import { notifications } from './notifications';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';

export const phoneDevice: Device = {
  camera,
  crashReports,
  keychain,
  location,
  notifications,
  photoPicker,
  sharing,
  DatePicker,
  MapView,
};
