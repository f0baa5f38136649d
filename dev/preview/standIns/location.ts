// SEAM
export const location = {};
