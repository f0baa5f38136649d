import type { ComponentType } from 'react';

import type { Camera } from './camera';
import type { CrashReports } from './crashReports';
import type { DatePickerProps } from './DatePicker';
import type { Keychain } from './keychain';
import type { Location } from './location';
import type { MapViewProps } from './MapView';
import type { Notifications } from './notifications';
import type { PhotoPicker } from './photoPicker';
import type { Sharing } from './sharing';

/** Everything that only a phone has. The rest of the app imports these files for their types only. */
export interface Device {
  camera: Camera;
  crashReports: CrashReports;
  keychain: Keychain;
  location: Location;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
