// SEAM
export const fakeNotifications = () => ({});
