// SEAM
export const photoPicker = {};
