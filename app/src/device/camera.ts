// SEAM
export type Camera = object;
export const camera: Camera = {};
