import Bugsnag from '@bugsnag/react-native';
import Config from 'react-native-config';

export interface CrashReports {
  /** From here on, uncaught errors are reported by themselves. */
  start(): void;
  /** The id is all that a report says about the user. */
  setUserId(userId: string | undefined): void;
  report(error: Error): void;
}

// The native projects start Bugsnag first, with the same key, and hold its settings.
export const crashReports: CrashReports = {
  start() {
    if (Config.BUGSNAG_API_KEY) Bugsnag.start();
  },
  setUserId(userId) {
    if (Bugsnag.isStarted()) Bugsnag.setUser(userId);
  },
  report(error) {
    if (Bugsnag.isStarted()) Bugsnag.notify(error);
  },
};
