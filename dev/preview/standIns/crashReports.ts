import type { CrashReports } from '../../../app/src/device/crashReports';

export const crashReports: CrashReports = {
  start() {},
  setUserId() {},
  report: (error) => console.error('A phone would send this to Bugsnag:', error),
};
