// SEAM
export const camera = {};
