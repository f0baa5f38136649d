// SEAM
export const notifications = {};
