// SEAM
export type Notifications = object;
export const notifications: Notifications = {};
