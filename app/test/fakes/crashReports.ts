export const fakeCrashReports = () => ({
  start: jest.fn(),
  setUserId: jest.fn(),
  report: jest.fn(),
});
