// SEAM
export const fakeCrashReports = () => ({});
