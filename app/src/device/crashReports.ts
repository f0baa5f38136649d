// SEAM
export type CrashReports = object;
export const crashReports: CrashReports = {};
