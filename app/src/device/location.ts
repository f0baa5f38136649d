// SEAM
export type Location = object;
export const location: Location = {};
