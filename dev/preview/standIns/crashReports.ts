// SEAM
export const crashReports = {};
